import {useState} from "react";
import {View} from "react-native";
import Section from "@/components/ui/Section";
import {whatIfScope, whatIfTrend} from "@/lib/prediction/whatIf";
import {clampText, directionText, outlookText, predictionText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/state";
import Headline from "./Headline";
import PredictionChart from "./PredictionChart";
import PredictionLegend from "./PredictionLegend";
import Remarks from "./Remarks";
import {readSupposed} from "./supposed";
import WhatIf from "./WhatIf";

/** Nothing above the what-if's slider changes size with it, so the slider stays under the finger. */
export default function PredictionPanel({forecast}) {
    const settings = useSettings();
    const [text, setText] = useState("");
    const scope = whatIfScope(forecast, settings.maxMark);
    const {value: average, error} = readSupposed("The average", text, scope);
    const trend = average === null ? null : whatIfTrend(forecast, scope.index, average, settings.maxMark);
    const second = forecast.early
        ? predictionText(forecast, settings)
        : forecast.outlook && outlookText(forecast, settings);

    return (
        <Section>
            <View>
                <Headline forecast={forecast} />
                <Remarks lines={[directionText(forecast, settings), second, clampText(forecast)]} />
            </View>
            <View>
                <PredictionLegend inProgress={forecast.outlook !== null} />
                <PredictionChart
                    forecast={forecast}
                    supposed={trend ? [{index: scope.index, value: average}, trend] : []}
                />
            </View>
            <WhatIf
                forecast={forecast}
                scope={scope}
                trend={trend}
                entry={{text, value: average, error}}
                onChange={setText}
            />
        </Section>
    );
}
