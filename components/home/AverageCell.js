import {StyleSheet} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {goTo} from "@/components/navigation/go";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";

/** A figure under its `title`, with the colour of its grade's `band` if it has one. */
export default function AverageCell({title, main, unit, aside, band, href}) {
    return (
        <Touchable style={[styles.cell, {borderColor: colours.bands[band] ?? colours.surface}]} onPress={goTo(href)}>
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
