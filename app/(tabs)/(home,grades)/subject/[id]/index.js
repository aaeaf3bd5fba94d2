import {useLocalSearchParams} from "expo-router";
import SubjectChart from "../../../../../components/charts/SubjectChart";
import {confirmDelete} from "../../../../../components/confirmDelete";
import AssessmentRow from "../../../../../components/grades/AssessmentRow";
import TargetPanel from "../../../../../components/grades/TargetPanel";
import Button from "../../../../../components/inputs/Button";
import GradeRow from "../../../../../components/lists/GradeRow";
import ListScreen from "../../../../../components/lists/ListScreen";
import Missing from "../../../../../components/Missing";
import {goTo, goToCreate} from "../../../../../components/navigation";
import Section from "../../../../../components/Section";
import TitleBar from "../../../../../components/TitleBar";
import {findSubject, semesterTitle} from "../../../../../lib/gradebook/lookup";
import {assessmentsByDate, subjectMark} from "../../../../../lib/grades";
import {deletion, saveAssessment} from "../../../../../store/gradebook";
import {useBook} from "../../../../../store/useScreenState";

const deleteAssessment = (assessment) => confirmDelete(deletion, "assessments", assessment);

export default function SubjectDetail() {
    const {years, settings} = useBook();
    const place = findSubject(years, useLocalSearchParams().id);
    if (!place) {
        return <Missing what="subject" />;
    }
    const {subject} = place;

    const header = (
        <Section>
            <TitleBar what="subject" record={subject} detail={semesterTitle(place)} deletion={deletion} />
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
                <AssessmentRow
                    assessment={assessment}
                    settings={settings}
                    onSave={saveAssessment}
                    onDelete={deleteAssessment}
                />
            )}
            emptyText="No assessments yet. Add a test, a quiz or a piece of homework."
            footer={footer}
            pinned={<GradeRow strong title="Current mark" mark={subjectMark(subject)} settings={settings} />}
        />
    );
}
