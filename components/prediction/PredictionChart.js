import {range} from "es-toolkit/math";
import {upperFirst} from "es-toolkit/string";
import {G} from "react-native-svg";
import ChartText from "@/components/charts/ChartText";
import LineChart from "@/components/charts/LineChart";
import {LineSegment, Point} from "@/components/charts/marks";
import {colours} from "@/components/theme";
import {formatFigure} from "@/lib/common/numbers";
import {averageDisplay, averageText} from "@/lib/grades/display";
import {toPercent} from "@/lib/grades/scales";
import {roughly} from "@/lib/prediction/range";
import {trendSegment} from "@/lib/prediction/trend";
import {placeLabel, placeName, predictionText, rangeText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/state";
import {PREDICTION_STYLES as STYLES} from "./predictionStyles";

const LABEL_OFFSET = 12;
const LEAST_DASHED_STEP = 32;

function columnsOf(forecast, settings) {
    const {points, terms, outlook} = forecast;
    const averages = new Map(points.map(({index, average}) => [index, average]));
    const spansYears = terms
        .slice(points[0].index, forecast.index + 1)
        .some(({year}) => year !== terms[points[0].index].year);

    return range(points[0].index, forecast.index + 1).map((index) => {
        const value = averages.get(index) ?? null;
        const column = {
            label: placeLabel(forecast, index),
            sublabel: spansYears ? terms[index]?.year.name : undefined,
            value,
        };
        if (index === forecast.index) {
            return {
                ...column,
                caption: `${predictionText(forecast, settings)}, likely ${rangeText(forecast, settings)}`,
            };
        }
        const caption = `${upperFirst(placeName(forecast, index))}: ${value === null ? "no marks" : averageText(value, settings)}`;
        return outlook && index === points.at(-1).index
            ? {
                  ...column,
                  unfinished: true,
                  caption: `${caption} so far, likely to end on ${rangeText(outlook, settings)}`,
              }
            : {...column, caption};
    });
}

/** `supposed` are the what-if's points ({index, value}). They are drawn over the real chart, which keeps its layout. */
export default function PredictionChart({forecast, supposed}) {
    const settings = useSettings();
    const {maxMark} = settings;
    const {points, index, value} = forecast;
    const first = points[0].index;
    const latest = points.at(-1);
    const likely = roughly(forecast, maxMark);
    const outlook = forecast.outlook && roughly(forecast.outlook, maxMark);
    const tried = supposed.filter((point) => point.index <= index);
    const trend = trendSegment(forecast, maxMark);
    const {main} = averageDisplay(value, settings);

    const segment = ({x, y}, from, to) => ({
        x1: x(from.index - first),
        y1: y(from.value),
        x2: x(to.index - first),
        y2: y(to.value),
    });

    const bar = (scale, at, {low, high}) => segment(scale, {index: at, value: low}, {index: at, value: high});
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
                    <LineSegment {...bar(scale, index, likely)} style={STYLES.range} />
                </G>
                {outlook ? (
                    <G testID="outlook-range">
                        <LineSegment {...bar(scale, latest.index, outlook)} style={STYLES.outlook} />
                    </G>
                ) : null}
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
                <G testID="predicted-point">
                    <Point x={ends.x2} y={ends.y2} size={7} style={STYLES.predicted} />
                </G>
                <G testID="what-if-points">
                    {tried.map((point) => (
                        <Point
                            key={point.index}
                            x={scale.x(point.index - first)}
                            y={scale.y(point.value)}
                            size={4}
                            symbol="diamond"
                            style={STYLES.supposed}
                        />
                    ))}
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
                        {`${formatFigure(toPercent(value, maxMark))}%`}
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
            alsoShown={[likely, outlook ?? likely]
                .flatMap(({low, high}) => [low, high])
                .concat(
                    value,
                    [...trend, ...tried].map((point) => point.value),
                )}
            leastLastStep={LEAST_DASHED_STEP}
            renderBehind={renderBehind}
            renderInFront={renderInFront}
        />
    );
}
