import {StyleSheet, View} from "react-native";
import IconButton from "./IconButton";

/** Its children between a previous and a next arrow. */
export default function Pager({unit, onStep, children}) {
    return (
        <View style={styles.row}>
            <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
            <View aria-live="polite" style={styles.middle}>
                {children}
            </View>
            <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "center"},
    middle: {flex: 1, alignItems: "center"},
});
