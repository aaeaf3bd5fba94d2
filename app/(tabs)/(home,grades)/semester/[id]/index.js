import {useLocalSearchParams} from "expo-router";
import CopySubjectsButton from "../../../../../components/grades/CopySubjectsButton";
import SubjectRow from "../../../../../components/grades/SubjectRow";
import Button from "../../../../../components/inputs/Button";
import GradeRow from "../../../../../components/lists/GradeRow";
import ListScreen from "../../../../../components/lists/ListScreen";
import Missing from "../../../../../components/Missing";
import {goToCreate} from "../../../../../components/navigation";
import Section from "../../../../../components/Section";
import TitleBar from "../../../../../components/TitleBar";
import {subjectSummary} from "../../../../../lib/display";
import {findSemester} from "../../../../../lib/gradebook/lookup";
import {semesterAverage} from "../../../../../lib/grades";
import {copySubjects, deletion} from "../../../../../store/gradebook";
import {useBook} from "../../../../../store/useScreenState";

export default function SemesterDetail() {
    const {years, settings} = useBook();
    const {year, semester} = findSemester(years, useLocalSearchParams().id) ?? {};
    if (!semester) {
        return <Missing what="semester" />;
    }

    const header = (
        <Section>
            <TitleBar what="semester" record={semester} detail={year.name} deletion={deletion} />
            <Button
                label="Add a subject"
                onPress={goToCreate(`/subject/create?semesterId=${semester.id}`, "subjects", semester.subjects)}
            />
            <CopySubjectsButton years={years} semesterId={semester.id} onCopy={copySubjects} />
        </Section>
    );

    return (
        <ListScreen
            header={header}
            records={semester.subjects}
            renderRow={(subject) => (
                <SubjectRow subject={subject} detail={subjectSummary(subject, settings.maxMark)} settings={settings} />
            )}
            emptyText="No subjects yet. Add one, then enter its marks."
            pinned={
                <GradeRow strong title="Semester average" average={semesterAverage(semester)} settings={settings} />
            }
        />
    );
}
