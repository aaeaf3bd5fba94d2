import {goToCreate} from "@/components/grades/goToCreate";
import GradeRow from "@/components/grades/GradeRow";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import RecordActions from "@/components/schoolYear/RecordActions";
import Section from "@/components/ui/Section";
import {countOf} from "@/lib/common/text";
import {annualAverage} from "@/lib/grades/averages";
import {useBook} from "@/store/hooks";

export default function YearList() {
    const {years} = useBook();

    const header = (
        <Section>
            <Button label="Add a year" onPress={goToCreate("/year/create", "years", years)} />
            <Button secondary label="See your performance" onPress={goTo("/performance")} />
        </Section>
    );

    const renderYear = (year) => (
        <GradeRow
            title={year.name}
            detail={countOf(year.semesters.length, "semester")}
            average={annualAverage(year)}
            accessory={<RecordActions what="year" record={year} />}
            onPress={goTo(`/year/${year.id}`)}
        />
    );

    return (
        <ListScreen
            header={header}
            records={years}
            renderRow={renderYear}
            emptyText="No years yet. Add one to begin."
        />
    );
}
