import {memo} from "react";
import {StyleSheet, useWindowDimensions, View} from "react-native";
import {labelSlots} from "../../lib/chartLayout";
import AppText from "../AppText";

const SHORT_NAME = 14;
const SLOT_WIDTHS = {short: 56, long: 90};

/** Labels under a chart. Each has a slot to itself and wraps in it, so none collides or is cut off. */
export default memo(function ColumnLabels({columns, x, edge}) {
    const {fontScale} = useWindowDimensions();
    const hasLongName = columns.some(({label, sublabel = ""}) => Math.max(label.length, sublabel.length) > SHORT_NAME);
    const leastWidth = SLOT_WIDTHS[hasLongName ? "long" : "short"] * fontScale;
    const plotWidth = x(columns.length - 1) - x(0) || 2 * edge;
    const {columns: shown, width} = labelSlots(columns.length, plotWidth, leastWidth, edge);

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
});

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "flex-start"},
    label: {paddingHorizontal: 1, textAlign: "center"},
});
