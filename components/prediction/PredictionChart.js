import {range} from "es-toolkit/math";
import {upperFirst} from "es-toolkit/string";
import {G} from "react-native-svg";
import ChartText from "@/components/charts/ChartText";
import LineChart from "@/components/charts/LineChart";
import {LineSegment, Point} from "@/components/charts/marks";
import {colours} from "@/components/theme";
import {formatFigure} from "@/lib/common/numbers";
import {averageDisplay, averageText} from "@/lib/grades/display";
import {roundedRange} from "@/lib/prediction/range";
import {trendSegment} from "@/lib/prediction/trend";
import {placeLabel, placeName, predictionText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/hooks";
import {PREDICTION_STYLES as STYLES} from "./predictionStyles";

const LABEL_OFFSET = 12;
const LEAST_DASHED_STEP = 32;

function columnsOf(forecast, settings) {
    const {points, places, supposed} = forecast;
    const averages = new Map(points.map(({index, average}) => [index, average]));
    const spansYears = places
        .slice(points[0].index, forecast.index + 1)
        .some(({year}) => year !== places[points[0].index].year);

    return range(points[0].index, forecast.index + 1).map((index) => {
        const value = averages.get(index) ?? null;
        const column = {
            label: placeLabel(forecast, index),
            sublabel: spansYears ? places[index]?.year.name : undefined,
            value,
        };
        if (index === forecast.index) {
            return {...column, caption: predictionText(forecast, settings)};
        }
        const name = `${upperFirst(placeName(forecast, index))}${index === supposed?.index ? " (what-if)" : ""}`;
        return {...column, caption: `${name}: ${value === null ? "no marks" : averageText(value, settings)}`};
    });
}

export default function PredictionChart({forecast}) {
    const settings = useSettings();
    const {maxMark} = settings;
    const {points, index, value} = forecast;
    const first = points[0].index;
    const latest = points.at(-1);
    const {low, high} = roundedRange(forecast, maxMark);
    const trend = trendSegment(forecast, maxMark);
    const {main} = averageDisplay(value, settings);

    const segment = ({x, y}, from, to) => ({
        x1: x(from.index - first),
        y1: y(from.value),
        x2: x(to.index - first),
        y2: y(to.value),
    });

    const dashedStep = (scale) => segment(scale, {index: latest.index, value: latest.average}, {index, value});

    function renderBehind(scale) {
        // In two parts, because the last step can be wider than the others.
        const bendAt = Math.min(latest.index, trend[1].index);
        const bend = bendAt > trend[0].index ? {index: bendAt, value: forecast.lineAt(bendAt)} : trend[0];
        return (
            <>
                {forecast.basis === "trend" ? (
                    <G testID="trend-line">
                        <LineSegment {...segment(scale, trend[0], bend)} style={STYLES.trend} />
                        <LineSegment {...segment(scale, bend, trend[1])} style={STYLES.trend} />
                    </G>
                ) : null}
                <LineSegment {...dashedStep(scale)} style={STYLES.gaps} />
                <G testID="likely-range">
                    <LineSegment {...segment(scale, {index, value: low}, {index, value: high})} style={STYLES.range} />
                </G>
            </>
        );
    }

    function renderInFront(scale) {
        const ends = dashedStep(scale);
        const labelX = ends.x2 + LABEL_OFFSET;
        const showsMark = settings.gpaDisplay === "four";
        return (
            <>
                <G testID="predicted-segment">
                    <LineSegment {...ends} style={STYLES.dashed} />
                </G>
                {forecast.supposed ? (
                    <Point x={ends.x1} y={ends.y1} size={5} symbol="diamond" style={STYLES.supposed} />
                ) : null}
                <G testID="predicted-point">
                    <Point x={ends.x2} y={ends.y2} size={7} style={STYLES.predicted} />
                </G>
                <ChartText
                    x={labelX}
                    y={ends.y2 - (showsMark ? 8 : 0)}
                    fontSize={12}
                    fontWeight="bold"
                    fill={colours.text}
                >
                    {main}
                </ChartText>
                {showsMark ? (
                    <ChartText x={labelX} y={ends.y2 + 8}>
                        {formatFigure(value)}
                    </ChartText>
                ) : null}
            </>
        );
    }

    return (
        <LineChart
            name="Your semester averages, and the prediction as a dashed point"
            columns={columnsOf(forecast, settings)}
            maxMark={maxMark}
            alsoShown={[low, high, ...trend.map((end) => end.value)]}
            leastLastStep={LEAST_DASHED_STEP}
            renderBehind={renderBehind}
            renderInFront={renderInFront}
        />
    );
}
