import {useLocalSearchParams} from "expo-router";
import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import TranscriptGpa from "@/components/grades/TranscriptGpa";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import RecordActions from "@/components/schoolYear/RecordActions";
import Missing from "@/components/ui/Missing";
import Section from "@/components/ui/Section";
import {formatDate} from "@/lib/common/dates";
import {findYear} from "@/lib/gradebook/lookup";
import {annualAverage, semesterAverage} from "@/lib/grades/averages";
import {useBook} from "@/store/state";

export default function SemesterList() {
    const {years, settings} = useBook();
    const year = findYear(years, useLocalSearchParams().id);
    if (!year) {
        return <Missing what="year" />;
    }

    const renderSemester = (semester) => (
        <GradeRow
            title={`${semester.name}${semester.id === settings.currentSemesterId ? " (current)" : ""}`}
            detail={`${formatDate(semester.startDate)} – ${formatDate(semester.endDate)}`}
            average={semesterAverage(semester, settings.maxMark)}
            accessory={<RecordActions what="semester" record={semester} />}
            onPress={goTo(`/semester/${semester.id}`)}
        />
    );

    const footer = (
        <Section>
            <TranscriptGpa title="Transcript-style GPA" semesters={year.semesters} />
            <Button
                label="Add a semester"
                onPress={goToCreate(`/semester/create?yearId=${year.id}`, "semesters", year.semesters)}
            />
            <ReportCardButton yearId={year.id} />
        </Section>
    );

    return (
        <ListScreen
            records={year.semesters}
            renderRow={renderSemester}
            emptyText="No semesters yet. Add one, or add a past report card."
            footer={footer}
            pinned={<GradeRow strong title="Annual average" average={annualAverage(year, settings.maxMark)} />}
        />
    );
}
