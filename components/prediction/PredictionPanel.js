import {useState} from "react";
import {View} from "react-native";
import Disclosure from "@/components/inputs/Disclosure";
import ReportCardButton from "@/components/reportCard/ReportCardButton";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {needsHistory} from "@/lib/prediction/forecast";
import {useSettings} from "@/store/hooks";
import Explanation from "./Explanation";
import Headline from "./Headline";
import PredictionChart from "./PredictionChart";
import PredictionLegend from "./PredictionLegend";
import Remarks from "./Remarks";
import {useWhatIf} from "./useWhatIf";
import WhatIfControls from "./WhatIfControls";

export default function PredictionPanel({forecast}) {
    const settings = useSettings();
    const whatIf = useWhatIf(forecast, settings.maxMark);
    const {shown} = whatIf;
    // The words above the slider never shrink during a what-if, so the slider stays under the finger.
    const [wordsHeight, setWordsHeight] = useState(0);

    return (
        <Section>
            <View
                style={shown.supposed && {minHeight: wordsHeight}}
                onLayout={({nativeEvent}) => setWordsHeight(nativeEvent.layout.height)}
            >
                <Headline forecast={shown} />
                <Remarks forecast={shown} />
            </View>
            <View>
                <PredictionLegend />
                <PredictionChart forecast={shown} />
            </View>
            {needsHistory(forecast) ? <ReportCardButton /> : null}
            <WhatIfControls forecast={forecast} whatIf={whatIf} />
            <Disclosure label="How is this worked out?">
                {shown.supposed ? (
                    <AppText variant="detail">This is about your real marks, not the what-if.</AppText>
                ) : null}
                <Explanation forecast={forecast} />
            </Disclosure>
        </Section>
    );
}
