import {View} from "react-native";
import {annualAverage, semesterAverage} from "../../lib/grades";
import {needsHistory} from "../../lib/prediction/forecast";
import EmptyState from "../EmptyState";
import Button from "../inputs/Button";
import GradeRow from "../lists/GradeRow";
import {goTo} from "../navigation";
import PredictionCard from "../prediction/PredictionCard";
import ReportCardButton from "../reportCard/ReportCardButton";
import Section from "../Section";

/** `place` is the current semester's, if there is one. */
export default function HomeSummary({place, forecast, settings}) {
    const hasSubjects = place?.semester.subjects.length > 0;
    const addSubject = <Button label="Add your first subject" onPress={goTo("/subject/create")} />;

    if (!hasSubjects && !forecast) {
        return (
            <EmptyState
                icon="trending-up"
                title="See where your average is heading"
                text="Add your subjects and marks. A past report card gives you a trend straight away."
            >
                {addSubject}
                <ReportCardButton />
            </EmptyState>
        );
    }

    const {year, semester} = place;
    const openSemester = goTo(`/semester/${semester.id}`);
    return (
        <View>
            <GradeRow
                title="Semester average"
                detail={semester.name}
                average={semesterAverage(semester)}
                settings={settings}
                strong
                onPress={openSemester}
            />
            <GradeRow
                title="Annual average"
                detail={year.name}
                average={annualAverage(year)}
                settings={settings}
                strong
                onPress={goTo(`/year/${year.id}`)}
            />
            <Section>
                {forecast ? <PredictionCard forecast={forecast} settings={settings} /> : null}
                {hasSubjects ? <Button label="Enter marks" onPress={openSemester} /> : addSubject}
                {needsHistory(forecast) ? <ReportCardButton /> : null}
            </Section>
        </View>
    );
}
