import {StyleSheet, View} from "react-native";
import Button from "@/components/inputs/Button";
import RangeSlider from "@/components/inputs/RangeSlider";
import TextField from "@/components/inputs/TextField";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatPlain, roundDown, roundHalfUp, roundUp} from "@/lib/common/numbers";
import {SCALES} from "@/lib/grades/scales";
import {placeName, whatIfText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/hooks";

export default function WhatIfControls({forecast, whatIf}) {
    const settings = useSettings();
    const {scope, text, average, error, shown} = whatIf;
    const step = SCALES[settings.maxMark].sliderStep;
    const name = placeName(forecast, scope.index);
    const limits = `${formatPlain(scope.min)} to ${formatPlain(scope.max)}`;
    const min = roundDown(scope.min, step);

    return (
        <View testID="what-if" style={styles.controls}>
            <AppText variant="heading">What if {name} ends on…</AppText>
            <View style={styles.inputs}>
                <RangeSlider
                    label="What-if slider"
                    min={min}
                    max={Math.max(roundUp(scope.max, step), min + step)}
                    step={step}
                    value={average ?? scope.start}
                    onChange={whatIf.slide}
                />
                <TextField
                    label="Average"
                    aria-label="What-if average"
                    numeric
                    enterKeyHint="done"
                    placeholder={formatPlain(roundHalfUp(scope.start))}
                    value={text}
                    error={error}
                    errorElsewhere
                    style={styles.field}
                    onChange={whatIf.type}
                />
            </View>
            <View aria-live="polite">
                {error ? <AppText variant="error">{error}</AppText> : null}
                {shown.supposed ? <AppText style={styles.outcome}>{whatIfText(shown, settings)}</AppText> : null}
            </View>
            <AppText variant="detail">
                {forecast.inProgress ? `Its ungraded weight allows ${limits}.` : `Try anything from ${limits}.`} Nothing
                here is saved.
            </AppText>
            {text === "" ? null : <Button secondary label="Reset" onPress={whatIf.reset} />}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: {gap: space.tiny},
    inputs: {flexDirection: "row", alignItems: "flex-end", gap: space.normal},
    field: {width: "38%"},
    outcome: {color: colours.whatIf},
});
