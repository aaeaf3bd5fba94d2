import {useState} from "react";
import {View} from "react-native";
import GradeRow from "@/components/grades/GradeRow";
import Select from "@/components/inputs/Select";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {today} from "@/lib/common/dates";
import {formatFigure, roundHalfUp} from "@/lib/common/numbers";
import {averageText} from "@/lib/grades/display";
import {SCALES} from "@/lib/grades/scales";
import {figuresAround, withTriedMark} from "@/lib/prediction/whatIf";
import {predictionLabel} from "@/lib/prediction/wording";
import {markSchema} from "@/lib/schemas/mark";
import {useBook} from "@/store/state";
import SupposedInput from "./SupposedInput";

// Where the slider starts in a subject without a mark.
const USUAL_SHARE = 0.75;

/** What a mark for one of the `choices` would do. It saves nothing. */
export default function TryMark({semester, subject, choices}) {
    const book = useBook();
    const {settings} = book;
    const {maxMark} = settings;
    const [chosen, setChosen] = useState(0);
    const [text, setText] = useState("");
    const {values} = choices[chosen] ?? choices[0];
    const outOf = values.outOf ?? maxMark;
    const step = SCALES[outOf]?.sliderStep ?? SCALES[20].sliderStep;

    const real = figuresAround(book, subject.id, today());
    const start = roundHalfUp(outOf * (real.mark === null ? USUAL_SHARE : real.mark / maxMark), step);
    const {data: typed, error} = markSchema(maxMark, values).safeParse({mark: text, outOf: String(outOf)});
    const tried = typed && typed.mark !== null ? typed : {mark: Math.min(start, outOf), outOf: values.outOf};
    const supposed = error
        ? real
        : figuresAround(withTriedMark(book, subject.id, {...values, ...tried}), subject.id, today());
    const entry = {text, value: (tried.mark * outOf) / (tried.outOf ?? maxMark), error: error?.issues[0].message};

    function handleChoice(index) {
        setChosen(index);
        setText("");
    }

    return (
        <>
            <Section>
                <AppText variant="question">What if I get this in {subject.name}?</AppText>
                <Select
                    label="For"
                    options={choices.map(({label}, value) => ({value, label}))}
                    value={chosen}
                    onChange={handleChoice}
                />
                <SupposedInput
                    name="Mark to try"
                    outOf={outOf}
                    step={step}
                    scope={{min: 0, max: outOf, start}}
                    entry={entry}
                    onChange={setText}
                />
            </Section>
            <View testID="tried" aria-live="polite">
                <GradeRow
                    strong
                    title={subject.name}
                    detail={`Now ${formatFigure(real.mark)}`}
                    subject={supposed.subject}
                />
                <GradeRow
                    strong
                    title={`${semester.name} average`}
                    detail={`Now ${averageText(real.average, settings)}`}
                    average={supposed.average}
                />
                {supposed.forecast ? (
                    <GradeRow
                        strong
                        title={predictionLabel(supposed.forecast)}
                        detail={
                            real.forecast?.index === supposed.forecast.index
                                ? `Now ${averageText(real.forecast.value, settings)}`
                                : null
                        }
                        average={supposed.forecast.value}
                    />
                ) : null}
            </View>
            <Section>
                <AppText variant="detail">Nothing here is saved.</AppText>
            </Section>
        </>
    );
}
