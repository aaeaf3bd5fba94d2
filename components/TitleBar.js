import {StyleSheet, View} from "react-native";
import AppText from "./AppText";
import {confirmDelete} from "./confirmDelete";
import IconButton from "./inputs/IconButton";
import {goBack, goTo} from "./navigation";

/** The name of a year, semester or subject (`what`), with its pencil and trash. */
export default function TitleBar({what, record, detail, deletion}) {
    async function handleDelete() {
        if (await confirmDelete(deletion, `${what}s`, record)) {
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
