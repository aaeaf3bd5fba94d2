import {StyleSheet, View} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";
import {averageDisplay, nearMissNote} from "@/lib/grades/display";
import {placeName, rangeText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/hooks";

export default function Headline({forecast}) {
    const settings = useSettings();
    const {main, unit, beside} = averageDisplay(forecast.value, settings);
    const nearMiss = settings.gpaDisplay === "four" && nearMissNote(forecast.value, settings.maxMark);
    return (
        <View testID="headline">
            <AppText variant="detail">Predicted average for {placeName(forecast, forecast.index)}</AppText>
            <Wrap style={styles.figures}>
                <AppText testID="predicted" variant="hero" style={forecast.supposed && styles.supposed}>
                    {main}
                </AppText>
                {unit ? <AppText style={styles.unit}>{unit.trim()}</AppText> : null}
                {beside ? <AppText variant="detail">{beside}</AppText> : null}
                {forecast.early ? <AppText style={styles.tag}>Early estimate</AppText> : null}
                {forecast.supposed ? <AppText style={[styles.tag, styles.supposedTag]}>What-if</AppText> : null}
            </Wrap>
            {nearMiss ? <AppText variant="detail">{nearMiss}</AppText> : null}
            <AppText variant="strong">Likely {rangeText(forecast, settings)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: {alignItems: "baseline", rowGap: 0},
    unit: {fontSize: 20},
    supposed: {color: colours.whatIf},
    tag: {
        alignSelf: "center",
        overflow: "hidden",
        paddingVertical: space.tiny,
        paddingHorizontal: space.small,
        borderRadius: radius,
        fontSize: 14,
        fontWeight: "bold",
        backgroundColor: colours.secondary,
    },
    supposedTag: {color: colours.surface, backgroundColor: colours.whatIf},
});
