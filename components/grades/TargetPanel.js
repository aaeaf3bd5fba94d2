import {StyleSheet, View} from "react-native";
import {targetReport} from "../../lib/display";
import {weightLeft} from "../../lib/gradebook/rules";
import {formatPlain} from "../../lib/numbers";
import AppText from "../AppText";
import {colours, radius, space} from "../theme";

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
