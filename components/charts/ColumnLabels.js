import {StyleSheet, View} from "react-native";
import {useScaledWidth} from "@/components/hooks/useScaledWidth";
import AppText from "@/components/ui/AppText";
import {labelSlots} from "@/lib/charts/layout";

const SHORT_NAME = 14;
const SLOT_WIDTHS = {short: 56, long: 90};

/** Labels under a chart. Each has a slot to itself and wraps in it, so none collides or is cut off. */
export default function ColumnLabels({columns, x, edge}) {
    const hasLongName = columns.some(({label, sublabel = ""}) => Math.max(label.length, sublabel.length) > SHORT_NAME);
    const leastWidth = useScaledWidth(SLOT_WIDTHS[hasLongName ? "long" : "short"]);
    const {columns: shown, width} = labelSlots(columns.length, x, leastWidth, 2 * edge);

    return (
        <View aria-hidden style={styles.row}>
            {shown.map((column, position) => {
                const {label, sublabel} = columns[column];
                const previousEnd = position === 0 ? 0 : x(shown[position - 1]) + width / 2;
                return (
                    <View
                        key={column}
                        testID="column-label"
                        style={{width, marginLeft: x(column) - width / 2 - previousEnd}}
                    >
                        <AppText variant="axis" style={styles.label}>
                            {sublabel ? `${label}\n${sublabel}` : label}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "flex-start"},
    label: {paddingHorizontal: 1, textAlign: "center"},
});
