import {useLocalSearchParams} from "expo-router";
import RecordActions from "../../../../../components/grades/RecordActions";
import Button from "../../../../../components/inputs/Button";
import GradeRow from "../../../../../components/lists/GradeRow";
import ListScreen from "../../../../../components/lists/ListScreen";
import Missing from "../../../../../components/Missing";
import {goTo, goToCreate} from "../../../../../components/navigation";
import ReportCardButton from "../../../../../components/reportCard/ReportCardButton";
import Section from "../../../../../components/Section";
import TitleBar from "../../../../../components/TitleBar";
import {formatDate} from "../../../../../lib/dates";
import {findYear} from "../../../../../lib/gradebook/lookup";
import {annualAverage, semesterAverage} from "../../../../../lib/grades";
import {deletion} from "../../../../../store/gradebook";
import {useBook} from "../../../../../store/useScreenState";

export default function SemesterList() {
    const {years, settings} = useBook();
    const year = findYear(years, useLocalSearchParams().id);
    if (!year) {
        return <Missing what="year" />;
    }

    const header = (
        <Section>
            <TitleBar what="year" record={year} deletion={deletion} />
            <Button
                label="Add a semester"
                onPress={goToCreate(`/semester/create?yearId=${year.id}`, "semesters", year.semesters)}
            />
            <ReportCardButton yearId={year.id} />
        </Section>
    );

    const renderSemester = (semester) => (
        <GradeRow
            title={`${semester.name}${semester.id === settings.currentSemesterId ? " (current)" : ""}`}
            detail={`${formatDate(semester.startDate)} – ${formatDate(semester.endDate)}`}
            average={semesterAverage(semester)}
            settings={settings}
            accessory={<RecordActions what="semester" record={semester} deletion={deletion} />}
            onPress={goTo(`/semester/${semester.id}`)}
        />
    );

    return (
        <ListScreen
            header={header}
            records={year.semesters}
            renderRow={renderSemester}
            emptyText="No semesters yet. Add one, or add a past report card."
            pinned={<GradeRow strong title="Annual average" average={annualAverage(year)} settings={settings} />}
        />
    );
}
