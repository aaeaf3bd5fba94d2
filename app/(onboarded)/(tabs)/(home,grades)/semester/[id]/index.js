import {useLocalSearchParams} from "expo-router";
import GradeRow from "@/components/grades/GradeRow";
import ListCaption from "@/components/grades/ListCaption";
import SubjectButtons from "@/components/grades/SubjectButtons";
import SubjectRow from "@/components/grades/SubjectRow";
import TranscriptGpa from "@/components/grades/TranscriptGpa";
import ListScreen from "@/components/lists/ListScreen";
import Missing from "@/components/ui/Missing";
import Section from "@/components/ui/Section";
import {formatPlain} from "@/lib/common/numbers";
import {findSemester, isFinished} from "@/lib/gradebook/lookup";
import {semesterAverage} from "@/lib/grades/averages";
import {targetSummary} from "@/lib/grades/targetWording";
import {useBook} from "@/store/state";

export default function SemesterDetail() {
    const book = useBook();
    const {maxMark} = book.settings;
    const {year, semester} = findSemester(book.years, useLocalSearchParams().id) ?? {};
    if (!semester) {
        return <Missing what="semester" />;
    }
    const finished = isFinished(book, semester.id);

    const renderSubject = (subject) => (
        <SubjectRow
            subject={subject}
            detail={`Coefficient ${formatPlain(subject.coefficient)} · ${targetSummary(subject, maxMark, finished)}`}
        />
    );

    const footer = (
        <Section>
            <TranscriptGpa title="Transcript-style GPA" semesters={[semester]} />
            <SubjectButtons semester={semester} alwaysCopies />
        </Section>
    );

    return (
        <ListScreen
            header={<ListCaption variant="detail">{year.name}</ListCaption>}
            records={semester.subjects}
            renderRow={renderSubject}
            emptyText="No subjects in this semester yet."
            footer={footer}
            pinned={<GradeRow strong title="Semester average" average={semesterAverage(semester, maxMark)} />}
        />
    );
}
