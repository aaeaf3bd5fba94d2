import {useLocalSearchParams} from "expo-router";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import AssessmentRow from "@/components/grades/AssessmentRow";
import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import SubjectChart from "@/components/grades/SubjectChart";
import TargetPanel from "@/components/grades/TargetPanel";
import TitleBar from "@/components/grades/TitleBar";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import Missing from "@/components/ui/Missing";
import Section from "@/components/ui/Section";
import {findSubject, semesterTitle} from "@/lib/gradebook/lookup";
import {assessmentsByDate, subjectMark} from "@/lib/grades/averages";
import {saveAssessment} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

const deleteAssessment = (assessment) => confirmDelete("assessments", assessment);

export default function SubjectDetail() {
    const {years, settings} = useBook();
    const place = findSubject(years, useLocalSearchParams().id);
    if (!place) {
        return <Missing what="subject" />;
    }
    const {subject} = place;

    const header = (
        <Section>
            <TitleBar what="subject" record={subject} detail={semesterTitle(place)} />
            <TargetPanel subject={subject} maxMark={settings.maxMark} />
            <Button
                label="Add an assessment"
                onPress={goToCreate(`/assessment/create?subjectId=${subject.id}`, "assessments", subject.assessments)}
            />
        </Section>
    );

    const footer = (
        <Section>
            <SubjectChart subject={subject} maxMark={settings.maxMark} />
            <Button secondary label={`Notes for ${subject.name}`} onPress={goTo(`/subject/${subject.id}/notes`)} />
        </Section>
    );

    return (
        <ListScreen
            header={header}
            records={assessmentsByDate(subject)}
            renderRow={(assessment) => (
                <AssessmentRow assessment={assessment} onSave={saveAssessment} onDelete={deleteAssessment} />
            )}
            emptyText="No assessments yet. Add a test, a quiz or a piece of homework."
            footer={footer}
            pinned={<GradeRow strong title="Current mark" mark={subjectMark(subject)} />}
        />
    );
}
