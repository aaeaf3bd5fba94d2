import {useState} from "react";
import {View} from "react-native";
import {needsHistory} from "../../lib/prediction/forecast";
import AppText from "../AppText";
import PredictionChart from "../charts/PredictionChart";
import PredictionLegend from "../charts/PredictionLegend";
import Disclosure from "../inputs/Disclosure";
import ReportCardButton from "../reportCard/ReportCardButton";
import Section from "../Section";
import Explanation from "./Explanation";
import Headline from "./Headline";
import Remarks from "./Remarks";
import {useWhatIf} from "./useWhatIf";
import WhatIfControls from "./WhatIfControls";

export default function PredictionPanel({forecast, settings}) {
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
                <Headline forecast={shown} settings={settings} />
                <Remarks forecast={shown} settings={settings} />
            </View>
            <View>
                <PredictionLegend />
                <PredictionChart forecast={shown} settings={settings} />
            </View>
            {needsHistory(forecast) ? <ReportCardButton /> : null}
            <WhatIfControls forecast={forecast} whatIf={whatIf} settings={settings} />
            <Disclosure label="How is this worked out?">
                {shown.supposed ? (
                    <AppText variant="detail">This is about your real marks, not the what-if.</AppText>
                ) : null}
                <Explanation forecast={forecast} settings={settings} />
            </Disclosure>
        </Section>
    );
}
