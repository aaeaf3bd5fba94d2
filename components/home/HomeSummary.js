import {View} from "react-native";
import GradeRow from "@/components/grades/GradeRow";
import Button from "@/components/inputs/Button";
import {goTo} from "@/components/navigation/go";
import PredictionCard from "@/components/prediction/PredictionCard";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import EmptyState from "@/components/ui/EmptyState";
import Section from "@/components/ui/Section";
import {annualAverage, semesterAverage} from "@/lib/grades/averages";
import {needsHistory} from "@/lib/prediction/forecast";

/** `place` is the current semester's, if there is one. */
export default function HomeSummary({place, forecast}) {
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
                strong
                onPress={openSemester}
            />
            <GradeRow
                title="Annual average"
                detail={year.name}
                average={annualAverage(year)}
                strong
                onPress={goTo(`/year/${year.id}`)}
            />
            <Section>
                {forecast ? <PredictionCard forecast={forecast} /> : null}
                {hasSubjects ? <Button label="Enter marks" onPress={openSemester} /> : addSubject}
                {needsHistory(forecast) ? <ReportCardButton /> : null}
            </Section>
        </View>
    );
}
