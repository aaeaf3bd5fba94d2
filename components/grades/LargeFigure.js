import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";

/** A `label` over a figure ({main, unit, beside}) and then `children`. A screen has one "hero" at most. */
export default function LargeFigure({
    label,
    figure: {main, unit, beside},
    variant = "hero",
    figureID,
    children,
    ...props
}) {
    return (
        <View {...props}>
            <AppText variant="detail">{label}</AppText>
            <Wrap style={styles.figures}>
                <AppText testID={figureID} variant={variant}>
                    {main}
                </AppText>
                {unit ? <AppText>{unit.trim()}</AppText> : null}
                {beside ? <AppText>{beside}</AppText> : null}
                {children}
            </Wrap>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: {alignItems: "baseline", rowGap: 0, columnGap: space.small},
});
