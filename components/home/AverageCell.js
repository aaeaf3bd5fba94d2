import {StyleSheet} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {goTo} from "@/components/navigation/go";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {gradeBand} from "@/lib/grades/averages";
import {averageDisplay, nearMissNote} from "@/lib/grades/display";
import {useSettings} from "@/store/state";

export default function AverageCell({title, average, href}) {
    const settings = useSettings();
    const {main, unit, beside} = averageDisplay(average, settings);
    const band = average === null ? colours.grid : colours.bands[gradeBand(average, settings.maxMark)];
    const aside = [beside, nearMissNote(average, settings.maxMark)].filter(Boolean).join(" · ");

    return (
        <Touchable style={[styles.cell, {borderColor: band}]} onPress={goTo(href)}>
            <AppText variant="detail">{title}</AppText>
            <AppText>
                <AppText variant="strong">{main}</AppText>
                {unit}
                {aside ? <AppText variant="detail">{`  ${aside}`}</AppText> : null}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {flex: 1, paddingVertical: space.small, paddingLeft: space.normal, borderRightWidth: 8},
});
