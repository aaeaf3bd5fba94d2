import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";
import {formatPlain} from "@/lib/common/numbers";
import {averageDisplay, nearMissNote} from "@/lib/grades/display";
import {roughly} from "@/lib/prediction/range";
import {isForThePast, outlookLabel, predictionLabel, rangeText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/state";

/** The one large figure: the prediction, or the outlook while that is an early estimate. */
export default function Headline({forecast}) {
    const settings = useSettings();
    const {early, outlook, value} = forecast;
    const {main, unit, beside} = early
        ? averageDisplay(roughly(outlook, settings.maxMark).value, settings, formatPlain)
        : averageDisplay(value, settings);
    const nearMiss = !early && settings.gpaDisplay === "four" && nearMissNote(value, settings.maxMark);

    return (
        <View testID="headline">
            <AppText variant="detail">{early ? outlookLabel(forecast) : predictionLabel(forecast)}</AppText>
            <Wrap style={styles.figures}>
                <AppText testID={early ? "outlook" : "predicted"} variant="hero">
                    {main}
                </AppText>
                {unit ? <AppText style={styles.unit}>{unit.trim()}</AppText> : null}
                {beside ? <AppText variant="detail">{[beside, nearMiss].filter(Boolean).join(" · ")}</AppText> : null}
                {isForThePast(forecast) ? null : (
                    <AppText variant="strong">likely {rangeText(early ? outlook : forecast, settings)}</AppText>
                )}
            </Wrap>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: {alignItems: "baseline", rowGap: 0, columnGap: space.small},
    unit: {fontSize: 20},
});
