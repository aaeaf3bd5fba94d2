import {goToCreate} from "@/components/grades/goToCreate";
import TranscriptGpa from "@/components/grades/TranscriptGpa";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import YearRow from "@/components/schoolYear/YearRow";
import Section from "@/components/ui/Section";
import {useYears} from "@/store/state";

export default function YearList() {
    const years = useYears();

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
            renderRow={(year) => <YearRow year={year} />}
            emptyText="No years yet. Add one to begin."
            footer={footer}
        />
    );
}
