import {StyleSheet, View} from "react-native";
import SubjectOutlook from "@/components/prediction/SubjectOutlook";
import ReportedMark from "@/components/reportCard/ReportedMark";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {isFinished} from "@/lib/gradebook/lookup";
import {targetReport} from "@/lib/grades/targetWording";
import {unassignedText} from "@/lib/grades/weightWording";
import {useBook} from "@/store/state";

export default function TargetPanel({subject}) {
    const book = useBook();
    const {maxMark} = book.settings;
    const {heading, detail, aside} = targetReport(subject, maxMark, isFinished(book, subject.semesterId));

    return (
        <View style={styles.panel}>
            <View testID="target">
                <AppText variant="heading">{heading}</AppText>
                <AppText variant="detail">
                    {[detail, aside, unassignedText(subject, maxMark)].filter(Boolean).join(" ")}
                </AppText>
            </View>
            <ReportedMark subject={subject} />
            <SubjectOutlook subject={subject} />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {padding: space.medium, gap: space.small, borderRadius: radius, backgroundColor: colours.surface},
});
