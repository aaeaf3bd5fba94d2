import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import {formatFigure} from "@/lib/common/numbers";
import {subjectMark} from "@/lib/grades/averages";
import {useSettings} from "@/store/state";

export default function LockedRow({subject}) {
    const {maxMark} = useSettings();
    return (
        <View accessible style={styles.row}>
            <Icon name="lock-closed-outline" />
            <View style={styles.names}>
                <AppText>{subject.name}</AppText>
                <AppText variant="detail">Already has assessments. Change them under Grades.</AppText>
            </View>
            <AppText>{formatFigure(subjectMark(subject, maxMark))}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "center", gap: space.medium},
    names: {flex: 1},
});
