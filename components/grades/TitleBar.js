import {StyleSheet, View} from "react-native";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import IconButton from "@/components/inputs/IconButton";
import {goBack, goTo} from "@/components/navigation/go";
import AppText from "@/components/ui/AppText";

/** The name of a year, semester or subject (`what`), with its pencil and trash. */
export default function TitleBar({what, record, detail}) {
    async function handleDelete() {
        if (await confirmDelete(`${what}s`, record)) {
            goBack();
        }
    }

    return (
        <View style={styles.bar}>
            <View style={styles.names}>
                <AppText variant="title">{record.name}</AppText>
                {detail ? <AppText variant="detail">{detail}</AppText> : null}
            </View>
            <IconButton icon="pencil" label={`Edit ${what}`} onPress={goTo(`/${what}/${record.id}/edit`)} />
            <IconButton icon="trash" label={`Delete ${what}`} onPress={handleDelete} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: "row", alignItems: "center"},
    names: {flex: 1},
});
