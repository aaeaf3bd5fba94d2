import {useFieldArray} from "react-hook-form";
import {StyleSheet, View} from "react-native";
import IconButton from "@/components/inputs/IconButton";
import LinkButton from "@/components/inputs/LinkButton";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Notice from "@/components/ui/Notice";
import {formatPlain} from "@/lib/common/numbers";
import {listOf} from "@/lib/common/text";
import {categorySources} from "@/lib/gradebook/defaults";
import {roomProblem} from "@/lib/gradebook/rules";
import CategoryFields from "./CategoryFields";

const rowsOf = ({categories}) => categories.map(({name, weight}) => ({id: "", name, weight: formatPlain(weight)}));

/** The categories in the subject form. One that has none can take those of one of its `siblings`. */
export default function CategoryList({subject, siblings}) {
    const {fields, append, remove, replace} = useFieldArray({name: "categories", keyName: "key"});
    const sources = fields.length === 0 ? categorySources(siblings, subject?.id) : [];
    const emptied = (subject?.categories ?? []).filter(
        ({id}) => !fields.some((field) => field.id === id) && subject.assessments.some((one) => one.categoryId === id),
    );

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
                        <IconButton icon="trash" label={`Delete category ${index + 1}`} onPress={() => remove(index)} />
                    </View>
                </CategoryFields>
            ))}
            {emptied.length > 0 ? (
                <Notice
                    role="alert"
                    text={`You keep the marks from ${listOf(emptied.map(({name}) => name))}. When you save, you choose where they go.`}
                />
            ) : null}
            {sources.map((source) => (
                <LinkButton
                    key={source.id}
                    icon="copy-outline"
                    label={`Use the categories of ${source.name}: ${listOf(rowsOf(source).map(({name, weight}) => `${name} ${weight}%`))}`}
                    onPress={() => replace(rowsOf(source))}
                />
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
