import {useLocalSearchParams} from "expo-router";
import {StyleSheet, View} from "react-native";
import AssessmentRow from "@/components/assessment/AssessmentRow";
import PointsNotice from "@/components/assessment/PointsNotice";
import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import SubjectChart from "@/components/grades/SubjectChart";
import TargetPanel from "@/components/grades/TargetPanel";
import Button from "@/components/inputs/Button";
import IconButton from "@/components/inputs/IconButton";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Missing from "@/components/ui/Missing";
import Section from "@/components/ui/Section";
import {findSubject, semesterTitle} from "@/lib/gradebook/lookup";
import {assessmentsByDate} from "@/lib/grades/averages";
import {weightSummary} from "@/lib/grades/weightWording";
import {useBook} from "@/store/state";

export default function SubjectDetail() {
    const {years} = useBook();
    const place = findSubject(years, useLocalSearchParams().id);
    if (!place) {
        return <Missing what="subject" />;
    }
    const {subject} = place;
    const handleAdd = goToCreate(`/assessment/create?subjectId=${subject.id}`, "assessments", subject.assessments);

    const header = (
        <Section style={styles.header}>
            <View style={styles.top}>
                <AppText variant="detail" style={styles.place}>
                    {semesterTitle(place)}
                </AppText>
                <IconButton icon="add-circle" label="Add a mark" onPress={handleAdd} />
            </View>
            <PointsNotice subject={subject} />
            <TargetPanel subject={subject} />
            <SubjectChart subject={subject} />
        </Section>
    );

    const footer = (
        <Section>
            <Button label="Add an assessment" onPress={handleAdd} />
            <Button secondary label="What if I get…" onPress={goTo(`/subject/${subject.id}/try`)} />
            <Button secondary label={`Notes for ${subject.name}`} onPress={goTo(`/subject/${subject.id}/notes`)} />
        </Section>
    );

    return (
        <ListScreen
            header={header}
            records={assessmentsByDate(subject)}
            renderRow={(assessment) => (
                <AssessmentRow assessment={assessment} weighting={weightSummary(subject, assessment)} />
            )}
            emptyText="No assessments yet. Add a test, a quiz or a piece of homework."
            footer={footer}
            pinned={<GradeRow strong title="Current mark" subject={subject} />}
        />
    );
}

const styles = StyleSheet.create({
    header: {paddingVertical: 0, gap: 0},
    top: {flexDirection: "row", alignItems: "center", marginRight: -space.small},
    place: {flex: 1},
});
