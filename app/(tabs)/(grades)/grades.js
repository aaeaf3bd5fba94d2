import RecordActions from "../../../components/grades/RecordActions";
import Button from "../../../components/inputs/Button";
import GradeRow from "../../../components/lists/GradeRow";
import ListScreen from "../../../components/lists/ListScreen";
import {goTo, goToCreate} from "../../../components/navigation";
import Section from "../../../components/Section";
import {annualAverage} from "../../../lib/grades";
import {countOf} from "../../../lib/text";
import {deletion} from "../../../store/gradebook";
import {useBook} from "../../../store/useScreenState";

export default function YearList() {
    const {years, settings} = useBook();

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
            settings={settings}
            accessory={<RecordActions what="year" record={year} deletion={deletion} />}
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
