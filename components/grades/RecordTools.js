import {StyleSheet, View} from "react-native";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import IconButton from "@/components/inputs/IconButton";
import {goTo} from "@/components/navigation/go";
import {colours} from "@/components/theme";
import {useRecordName} from "./useRecordName";

/** The pencil and the trash beside the name of a year, semester or subject (`what`). */
export default function RecordTools({what, id}) {
    const name = useRecordName(what, id);

    return name ? (
        <View style={styles.tools}>
            <IconButton
                icon="pencil"
                label={`Edit ${what}`}
                colour={colours.onPrimary}
                onPress={goTo(`/${what}/${id}/edit`)}
            />
            <IconButton
                icon="trash"
                label={`Delete ${what}`}
                colour={colours.onPrimary}
                onPress={() => confirmDelete(`${what}s`, {id, name})}
            />
        </View>
    ) : null;
}

const styles = StyleSheet.create({
    tools: {flexDirection: "row"},
});
