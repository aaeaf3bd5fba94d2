import {formatFigure, formatPlain, roundDown, roundHalfUp} from "../common/numbers.js";
import {averageDisplay, averageText, BARELY} from "../grades/display.js";
import {toFourPoint} from "../grades/fourPoint.js";
import {SCALES} from "../grades/scales.js";
import {roughly} from "./range.js";
import {latestRun, steadyLimit} from "./trend.js";

/** A semester's name as a label. */
export const placeLabel = ({terms}, index) => terms[index]?.semester.name ?? "Next semester";

/** A semester's name inside a sentence, with its year unless that is the current one. */
export function placeName({terms}, index) {
    if (!terms[index]) {
        return index === terms.length ? "next semester" : "the semester after it";
    }
    const {year, semester} = terms[index];
    return year === terms.find(({finished}) => !finished)?.year ? semester.name : `${semester.name} of ${year.name}`;
}

export const latestName = (forecast) => placeName(forecast, forecast.points.at(-1).index);

/** The unit of a figure on the student's scale. Beside a 4.0 figure, even the 100 scale needs one. */
export const outOfText = ({maxMark, gpaDisplay}) =>
    gpaDisplay === "four" ? ` out of ${maxMark}` : SCALES[maxMark].outOf;

const endsText = (ends) => [...new Set(ends)].join(" to ");

/** "72 to 86", on the student's scale. */
export function markRangeText(estimate, maxMark) {
    const {low, high} = roughly(estimate, maxMark);
    return endsText([low, high].map(formatPlain));
}

/** The range of an average, in the unit of its main figure. */
export function rangeText(estimate, {maxMark, gpaDisplay}) {
    const {low, high} = roughly(estimate, maxMark);
    return gpaDisplay === "four"
        ? endsText([low, high].map((mark) => formatFigure(toFourPoint(mark, maxMark))))
        : markRangeText(estimate, maxMark);
}

/** An empty semester that is over is not offered as the future. */
export const isForThePast = ({terms, index}) => terms[index]?.finished === true;

export function predictionLabel(forecast) {
    const name = placeName(forecast, forecast.index);
    if (isForThePast(forecast)) {
        return `Where your trend stood in ${name}`;
    }
    return `${forecast.early ? "Early estimate" : "Predicted average"} for ${name}`;
}

export const predictionText = (forecast, settings) =>
    `${predictionLabel(forecast)}: ${averageText(forecast.value, settings)}`;

export const outlookLabel = (forecast) => `${latestName(forecast)} is heading for about`;

export function outlookText(forecast, settings) {
    const {value} = roughly(forecast.outlook, settings.maxMark);
    return `${outlookLabel(forecast)} ${averageDisplay(value, settings, formatPlain).main}, likely ${rangeText(forecast.outlook, settings)}`;
}

export function gradedText(forecast) {
    const percent = roundDown(100 * forecast.outlook.gradedShare, 1);
    return `${percent ? `About ${percent}` : "Under 1"}% of ${latestName(forecast)} is graded`;
}

/** Where the average is heading, and the latest run where that goes the other way. An early estimate has no direction. */
export function directionText(forecast, settings) {
    const {early, basis, direction, slope, points} = forecast;
    if (early) {
        return `${gradedText(forecast)}: too soon for a trend`;
    }
    if (basis === "one-semester") {
        return "This is based on one semester";
    }
    const amount = (change) => `${formatFigure(Math.abs(change))}${outOfText(settings)}`;
    const overall =
        direction === "steady" ? "Steady" : `${slope > 0 ? "Rising" : "Falling"} by ${amount(slope)} a semester`;
    const {change, from} = latestRun(points);
    const goesAgainst =
        direction === "steady"
            ? Math.abs(change) >= 2 * steadyLimit(settings.maxMark)
            : roundHalfUp(change) * slope < 0;
    return goesAgainst
        ? `${overall} overall, but ${change > 0 ? "up" : "down"} ${formatFigure(Math.abs(change))} since ${placeName(forecast, from)}`
        : overall;
}

export function clampText({clamped, raw, value}) {
    if (!clamped) {
        return null;
    }
    const shown = `shown at the ${clamped === "max" ? "maximum" : "minimum"}, ${formatFigure(value)}`;
    return roundHalfUp(raw) === value
        ? `The trend leaves the scale ${BARELY}; ${shown}`
        : `The trend points to ${formatFigure(raw)}; ${shown}`;
}

export function whatIfText(forecast, trend, settings) {
    const {index, average} = trend.points.at(-1);
    const ending = `If ${placeName(forecast, index)} ends on ${averageText(average, settings)}`;
    return `${ending}, the trend for ${placeName(forecast, trend.index)} is ${averageText(trend.value, settings)}.`;
}
