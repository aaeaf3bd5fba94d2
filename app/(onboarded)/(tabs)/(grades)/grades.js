import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import TranscriptGpa from "@/components/grades/TranscriptGpa";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import RecordActions from "@/components/schoolYear/RecordActions";
import Section from "@/components/ui/Section";
import {countOf} from "@/lib/common/text";
import {annualAverage} from "@/lib/grades/averages";
import {useBook} from "@/store/state";

export default function YearList() {
    const {years, settings} = useBook();

    const renderYear = (year) => (
        <GradeRow
            title={year.name}
            detail={countOf(year.semesters.length, "semester")}
            average={annualAverage(year, settings.maxMark)}
            accessory={<RecordActions what="year" record={year} />}
            onPress={goTo(`/year/${year.id}`)}
        />
    );

    const footer = (
        <Section>
            <TranscriptGpa
                title="Transcript-style GPA, all years"
                semesters={years.flatMap(({semesters}) => semesters)}
            />
            <Button label="See your performance" onPress={goTo("/performance")} />
            <ReportCardButton />
            <Button secondary label="Add a year" onPress={goToCreate("/year/create", "years", years)} />
        </Section>
    );

    return (
        <ListScreen
            records={years}
            renderRow={renderYear}
            emptyText="No years yet. Add one to begin."
            footer={footer}
        />
    );
}
