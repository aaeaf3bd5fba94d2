import {StyleSheet, View} from "react-native";
import AppText from "../AppText";
import {colours, space} from "../theme";
import Touchable from "./Touchable";
import Icon from "../Icon";

/** The whole row is the switch, so that it is large enough for a thumb. */
export default function Toggle({label, value, onChange}) {
    return (
        <Touchable role="switch" aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
            <AppText style={styles.label}>{label}</AppText>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb}>{value ? <Icon name="checkmark" size={16} /> : null}</View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "center", gap: space.normal},
    label: {flex: 1},
    track: {width: 52, padding: space.tiny, borderRadius: 16, backgroundColor: colours.outline},
    on: {alignItems: "flex-end", backgroundColor: colours.accent},
    thumb: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 12,
        backgroundColor: colours.surface,
    },
});
