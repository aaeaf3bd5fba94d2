import {clamp} from "es-toolkit/math";
import {StyleSheet, View} from "react-native";
import RangeSlider from "@/components/inputs/RangeSlider";
import TextField from "@/components/inputs/TextField";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatPlain, roundDown, roundHalfUp, roundUp} from "@/lib/common/numbers";

/** A slider and a field for one supposed figure, out of `outOf`. Both report text. `entry` is {text, value, error}. */
export default function SupposedInput({name, outOf, step, scope: {min, max, start}, entry, onChange}) {
    const lowest = roundDown(min, step);

    return (
        <View>
            <View style={styles.inputs}>
                <RangeSlider
                    label={`${name} slider`}
                    min={lowest}
                    max={Math.max(roundUp(max, step), lowest + step)}
                    step={step}
                    value={entry.value ?? start}
                    onChange={(position) => onChange(formatPlain(clamp(roundHalfUp(position), min, max)))}
                />
                <TextField
                    label={`Out of ${formatPlain(outOf)}`}
                    aria-label={`${name}, out of ${formatPlain(outOf)}`}
                    numeric
                    enterKeyHint="done"
                    placeholder={formatPlain(roundHalfUp(start, step))}
                    value={entry.text}
                    error={entry.error}
                    errorElsewhere
                    style={styles.field}
                    onChange={onChange}
                />
            </View>
            {entry.error ? <AppText variant="error">{entry.error}</AppText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    inputs: {flexDirection: "row", alignItems: "flex-end", gap: space.normal},
    field: {width: "38%"},
});
