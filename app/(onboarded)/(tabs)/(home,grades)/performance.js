import {useDeferredValue, useMemo} from "react";
import PredictionPanel from "@/components/prediction/PredictionPanel";
import SubjectComparison from "@/components/prediction/SubjectComparison";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import EmptyState from "@/components/ui/EmptyState";
import KeyboardScroll from "@/components/ui/KeyboardScroll";
import {forecastOf} from "@/lib/prediction/forecast";
import {useBook} from "@/store/hooks";

export default function Performance() {
    const {years, settings} = useBook();
    const forecast = useMemo(() => forecastOf(years, settings.maxMark), [years, settings.maxMark]);
    // What lies below the first screenful is drawn a moment after the screen opens.
    const drawsAll = useDeferredValue(true, false);

    return (
        <KeyboardScroll>
            {forecast ? (
                <>
                    <PredictionPanel forecast={forecast} />
                    {drawsAll ? <SubjectComparison years={years} /> : null}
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
