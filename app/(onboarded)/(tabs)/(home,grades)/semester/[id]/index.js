import {useLocalSearchParams} from "expo-router";
import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import SubjectRow from "@/components/grades/SubjectRow";
import TitleBar from "@/components/grades/TitleBar";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import CopySubjectsButton from "@/components/schoolYear/CopySubjectsButton";
import Missing from "@/components/ui/Missing";
import Section from "@/components/ui/Section";
import {findSemester} from "@/lib/gradebook/lookup";
import {semesterAverage} from "@/lib/grades/averages";
import {subjectSummary} from "@/lib/grades/display";
import {copySubjects} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function SemesterDetail() {
    const {years, settings} = useBook();
    const {year, semester} = findSemester(years, useLocalSearchParams().id) ?? {};
    if (!semester) {
        return <Missing what="semester" />;
    }

    const header = (
        <Section>
            <TitleBar what="semester" record={semester} detail={year.name} />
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
            renderRow={(subject) => <SubjectRow subject={subject} detail={subjectSummary(subject, settings.maxMark)} />}
            emptyText="No subjects yet. Add one, then enter its marks."
            pinned={<GradeRow strong title="Semester average" average={semesterAverage(semester)} />}
        />
    );
}
