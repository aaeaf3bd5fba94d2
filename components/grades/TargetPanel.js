import {StyleSheet, View} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatPlain} from "@/lib/common/numbers";
import {weightLeft} from "@/lib/gradebook/rules";
import {targetReport} from "@/lib/grades/display";

export default function TargetPanel({subject, maxMark}) {
    const {heading, detail} = targetReport(subject, maxMark);
    const unassigned = weightLeft(subject);
    return (
        <View testID="target" style={styles.panel}>
            <AppText variant="heading">{heading}</AppText>
            <AppText variant="detail">{detail}</AppText>
            {unassigned > 0 ? (
                <AppText variant="detail">
                    {formatPlain(unassigned)}% of the weight has no assessment yet, and counts as pending.
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {padding: space.medium, gap: space.tiny, borderRadius: radius, backgroundColor: colours.surface},
});
