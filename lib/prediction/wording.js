import {formatFigure, formatPlain, roundDown, roundHalfUp} from "../common/numbers.js";
import {countOf} from "../common/text.js";
import {toFourPoint} from "../grades/averages.js";
import {averageText, BARELY} from "../grades/display.js";
import {SCALES} from "../grades/scales.js";
import {roundedRange} from "./range.js";
import {steadyLimit} from "./trend.js";

/** A semester's name as a label. One that does not exist yet is named by its distance from the last that does. */
export function placeLabel({places, supposed}, index) {
    const followsSupposed = supposed?.index >= places.length && index > supposed.index;
    return places[index]?.semester.name ?? (followsSupposed ? "The one after" : "Next semester");
}

/** A semester's name inside a sentence, with its year where another semester has the same name. */
export function placeName(forecast, index) {
    const label = placeLabel(forecast, index);
    const {places} = forecast;
    if (!places[index]) {
        return label.toLowerCase();
    }
    const shared = places.filter(({semester}) => semester.name === label).length > 1;
    return shared ? `${label} of ${places[index].year.name}` : label;
}

const latestName = (forecast) => placeName(forecast, forecast.points.at(-1).index);

export function rangeText(forecast, {maxMark, gpaDisplay}) {
    const {low, high} = roundedRange(forecast, maxMark);
    const marks = `${formatPlain(low)} to ${formatPlain(high)}${SCALES[maxMark].outOf}`;
    if (gpaDisplay !== "four") {
        return marks;
    }
    const ends = new Set([low, high].map((mark) => formatFigure(toFourPoint(mark, maxMark))));
    return `${[...ends].join(" to ")} (${marks})`;
}

function slopeText({slope}, {maxMark, gpaDisplay}) {
    const scale = gpaDisplay === "four" ? ` out of ${maxMark}` : SCALES[maxMark].outOf;
    return `${formatFigure(Math.abs(slope))} points${scale} per semester`;
}

/** Where the average is heading. An early estimate gets the earlier semesters' trend in place of a direction. */
export function summaryText(forecast, settings) {
    if (forecast.early) {
        const {value, basis} = forecast.withoutLatest;
        const earlier = basis === "trend" ? "Your earlier semesters point" : "Your earlier semester points";
        return `Too soon to tell: a few marks can still swing this a lot. ${earlier} to ${averageText(value, settings)}.`;
    }
    if (forecast.basis === "one-semester") {
        return "This is based on one semester. A second one shows a trend.";
    }
    const subject = forecast.supposed ? "Your average would be" : "Your average is";
    if (forecast.direction === "steady") {
        const limit = steadyLimit(settings.maxMark);
        return `${subject} steady: it moves by less than ${limit} points per semester.`;
    }
    return `${subject} ${forecast.direction} by ${slopeText(forecast, settings)}.`;
}

export function clampText({clamped, raw, value}) {
    if (!clamped) {
        return null;
    }
    const shown = `shown at the ${clamped === "max" ? "maximum" : "minimum"}, ${formatFigure(value)}.`;
    return roundHalfUp(raw) === value
        ? `The trend leaves the scale ${BARELY}; ${shown}`
        : `The trend points to ${formatFigure(raw)}; ${shown}`;
}

export function progressText(forecast) {
    if (!forecast.inProgress) {
        return null;
    }
    const percent = roundDown(forecast.gradedPercent, 1);
    return `${latestName(forecast)} is still in progress: ${percent || "under 1"}% of its weight is graded.`;
}

export function whatIfText(forecast, settings) {
    const ending = `If ${latestName(forecast)} ends on ${averageText(forecast.supposed.average, settings)}`;
    return `${ending}, the trend for ${placeName(forecast, forecast.index)} is ${averageText(forecast.value, settings)}.`;
}

export function predictionText(forecast, settings) {
    const figure = averageText(forecast.value, settings);
    return `Predicted for ${placeName(forecast, forecast.index)}: ${figure}, likely ${rangeText(forecast, settings)}`;
}

export function lineExplanation(forecast, settings) {
    if (forecast.basis === "one-semester") {
        return "One average cannot show a direction, so the line through it is flat.";
    }
    const line = `We draw the straight line that passes closest to your ${countOf(forecast.points.length, "average")}.`;
    return roundHalfUp(forecast.slope) === 0
        ? `${line} It is flat.`
        : `${line} It goes ${forecast.slope > 0 ? "up" : "down"} by ${slopeText(forecast, settings)}.`;
}

export function nextStepExplanation(forecast, {maxMark, gpaDisplay}) {
    const reached = `One semester further on, the line is at ${formatFigure(forecast.raw)}.`;
    const clamp = forecast.clamped
        ? `An average cannot leave the scale of 0 to ${maxMark}, so the prediction stops at ${formatFigure(forecast.value)}.`
        : `That is within the scale of 0 to ${maxMark}, so it is the prediction.`;
    const fourPoint = ` On the 4.0 scale, that is ${formatFigure(toFourPoint(forecast.value, maxMark))}.`;
    return `${reached} ${clamp}${gpaDisplay === "four" ? fourPoint : ""}`;
}

export function rangeExplanation(forecast, settings) {
    return (
        `The real average should land in the range, ${rangeText(forecast, settings)}, about 4 times in 5. ` +
        `Real marks rarely keep going in a straight line, so the range is built around your recent level, ` +
        `${formatFigure(forecast.level)}, and stretched to take in the prediction. That is why it can sit to one ` +
        `side. The more your averages jump about, the wider it gets.`
    );
}

/** What the trend would have said last time, beside what happened. It takes two semesters before the latest. */
export function lastTimeText(forecast, settings) {
    if (forecast.withoutLatest?.basis !== "trend") {
        return null;
    }
    const said = averageText(forecast.withoutLatest.value, settings);
    const happened = averageText(forecast.points.at(-1).average, settings);
    const outcome = forecast.inProgress ? `So far you have ${happened}.` : `You got ${happened}.`;
    return `For ${latestName(forecast)}, the trend would have said ${said}. ${outcome}`;
}
