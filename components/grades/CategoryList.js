import {useFieldArray} from "react-hook-form";
import {StyleSheet, View} from "react-native";
import IconButton from "@/components/inputs/IconButton";
import LinkButton from "@/components/inputs/LinkButton";
import {confirm} from "@/components/overlays/overlays";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {countOf} from "@/lib/common/text";
import {roomProblem} from "@/lib/gradebook/rules";
import CategoryFields from "./CategoryFields";

/** The categories in the subject form. */
export default function CategoryList({subject}) {
    const {fields, append, remove} = useFieldArray({name: "categories", keyName: "key"});

    async function handleRemove({id, name}, index) {
        const held = subject?.assessments.filter(({categoryId}) => categoryId === id).length ?? 0;
        const question = {
            title: `Delete ${name}?`,
            text: `You keep its ${countOf(held, "assessment")}, with no category. Marks without a category share the weight that is left, so your average can change.`,
            confirmLabel: "Delete",
            destructive: true,
        };
        if (held === 0 || (await confirm(question))) {
            remove(index);
        }
    }

    return (
        <>
            {fields.length > 0 ? (
                <AppText variant="detail">
                    A category is worth a fixed part of the mark, however many assessments it has.
                </AppText>
            ) : null}
            {fields.map((field, index) => (
                <CategoryFields key={field.key} path={`categories.${index}`} title={`Category ${index + 1}`}>
                    <View style={styles.trash}>
                        <IconButton
                            icon="trash"
                            label={`Delete category ${index + 1}`}
                            onPress={() => handleRemove(field, index)}
                        />
                    </View>
                </CategoryFields>
            ))}
            {roomProblem("categories", fields) ? null : (
                <LinkButton
                    icon="add"
                    label={fields.length > 0 ? "Add another category" : "Add a category, like Homework 20%"}
                    onPress={() =>
                        append({id: "", name: "", weight: ""}, {focusName: `categories.${fields.length}.name`})
                    }
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    trash: {paddingTop: space.medium},
});
