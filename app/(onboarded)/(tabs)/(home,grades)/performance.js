import Disclosure from "@/components/inputs/Disclosure";
import Advice from "@/components/prediction/Advice";
import Explanation from "@/components/prediction/Explanation";
import PredictionPanel from "@/components/prediction/PredictionPanel";
import SubjectComparison from "@/components/prediction/SubjectComparison";
import {useForecast} from "@/components/prediction/useForecast";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import EmptyState from "@/components/ui/EmptyState";
import KeyboardScroll from "@/components/ui/KeyboardScroll";
import Section from "@/components/ui/Section";

export default function Performance() {
    const forecast = useForecast();

    return (
        <KeyboardScroll>
            {forecast ? (
                <>
                    <PredictionPanel forecast={forecast} />
                    <Advice forecast={forecast} />
                    <SubjectComparison />
                    <Section>
                        <Disclosure label="How is this worked out?">
                            <Explanation forecast={forecast} />
                        </Disclosure>
                        <ReportCardButton />
                    </Section>
                </>
            ) : (
                <EmptyState
                    icon="trending-up"
                    title="Add marks to see trends"
                    text="Enter a mark on Home, or start from a report card."
                >
                    <ReportCardButton />
                </EmptyState>
            )}
        </KeyboardScroll>
    );
}
