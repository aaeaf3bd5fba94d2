import {useDeferredValue, useMemo} from "react";
import EmptyState from "../../../components/EmptyState";
import SubjectComparison from "../../../components/grades/SubjectComparison";
import KeyboardScroll from "../../../components/KeyboardScroll";
import PredictionPanel from "../../../components/prediction/PredictionPanel";
import ReportCardButton from "../../../components/reportCard/ReportCardButton";
import {forecastOf} from "../../../lib/prediction/forecast";
import {useBook} from "../../../store/useScreenState";

export default function Performance() {
    const {years, settings} = useBook();
    const forecast = useMemo(() => forecastOf(years, settings.maxMark), [years, settings.maxMark]);
    // What lies below the first screenful is drawn a moment after the screen opens.
    const drawsAll = useDeferredValue(true, false);

    return (
        <KeyboardScroll>
            {forecast ? (
                <>
                    <PredictionPanel forecast={forecast} settings={settings} />
                    {drawsAll ? <SubjectComparison years={years} settings={settings} /> : null}
                </>
            ) : (
                <EmptyState
                    icon="trending-up"
                    title="Add marks to see trends"
                    text="Enter a mark under Grades, or start from a report card."
                >
                    <ReportCardButton />
                </EmptyState>
            )}
        </KeyboardScroll>
    );
}
