import {StyleSheet, View} from "react-native";
import {colours} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {linearScale, markTicks} from "@/lib/charts/layout";

const HEIGHT = 16;
const TRACK = 8;
const DOT = 12;

/** The current `mark`, the range from `low` to `high` and the `target` on one line. The words above it say the same. */
export default function OutlookBar({mark, low, high, target, maxMark}) {
    const ticks = markTicks([mark ?? low, low, high, target ?? low], maxMark);
    const percent = linearScale([ticks[0], ticks.at(-1)], [0, 100]);
    const at = (value) => ({left: `${percent(value)}%`});
    const keys = [mark !== null && "● now", "▬ likely", target !== null && "| target"].filter(Boolean);

    return (
        <View aria-hidden testID="outlook-bar">
            <View style={styles.bar}>
                <View style={styles.track} />
                <View style={[styles.range, at(low), {width: `${percent(high) - percent(low)}%`}]} />
                {target === null ? null : <View style={[styles.target, at(target)]} />}
                {mark === null ? null : <View style={[styles.mark, at(mark)]} />}
            </View>
            <View style={styles.labels}>
                <AppText variant="axis">{ticks[0]}</AppText>
                <AppText variant="axis">{keys.join("    ")}</AppText>
                <AppText variant="axis">{ticks.at(-1)}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {height: HEIGHT, justifyContent: "center", marginHorizontal: DOT / 2},
    track: {height: 2, backgroundColor: colours.hairline},
    range: {position: "absolute", height: TRACK, borderRadius: 2, backgroundColor: colours.primary},
    target: {position: "absolute", width: 2, height: HEIGHT, marginLeft: -1, backgroundColor: colours.text},
    mark: {
        position: "absolute",
        width: DOT,
        height: DOT,
        marginLeft: -DOT / 2,
        borderRadius: DOT / 2,
        backgroundColor: colours.accent,
    },
    labels: {flexDirection: "row", justifyContent: "space-between"},
});
