import {formatFigure, roundHalfUp} from "../common/numbers.js";
import {countOf} from "../common/text.js";
import {averageText} from "../grades/display.js";
import {toFourPoint} from "../grades/fourPoint.js";
import {predict} from "./trend.js";
import {gradedText, latestName, outOfText, placeName, rangeText} from "./wording.js";

export function outlookExplanation(forecast) {
    const pull = forecast.points.length > 1 ? " While you have only a few, we also go by your earlier semesters." : "";
    return `${gradedText(forecast)}. We expect your next marks to be like the ones so far.${pull} The more is graded, the smaller the range gets.`;
}

export function lineExplanation({basis, points, slope}, settings) {
    if (basis === "one-semester") {
        return "One average cannot show a direction, so the line through it is flat.";
    }
    const line = `We draw the straight line that passes closest to your ${countOf(points.length, "average")}.`;
    return roundHalfUp(slope) === 0
        ? `${line} It is flat.`
        : `${line} It goes ${slope > 0 ? "up" : "down"} by ${formatFigure(Math.abs(slope))}${outOfText(settings)} each semester.`;
}

export function nextStepExplanation(forecast, {maxMark, gpaDisplay}) {
    const {raw, value, clamped, early, index} = forecast;
    return [
        `For ${placeName(forecast, index)}, the line reaches ${formatFigure(raw)}.`,
        clamped
            ? `An average stays between 0 and ${maxMark}, so the prediction stops at ${formatFigure(value)}.`
            : "That is the prediction.",
        gpaDisplay === "four" && `On the 4.0 scale, that is ${formatFigure(toFourPoint(value, maxMark))}.`,
        early &&
            `It is an early estimate: the line treats your first few marks in ${latestName(forecast)} like a whole semester, so one quiz can swing it a lot.`,
    ]
        .filter(Boolean)
        .join(" ");
}

export function rangeExplanation(forecast, settings) {
    return (
        `For about 4 in 5 students like you, ${placeName(forecast, forecast.index)} ends in the range ${rangeText(forecast, settings)}. ` +
        "Marks rarely keep going in a straight line, so the range stays near your recent averages, even when the line " +
        "does not. The more your averages jump about, the wider it gets."
    );
}

/** What the trend would have said last time, beside what happened. It takes two semesters before the latest. */
export function lastTimeText(forecast, settings) {
    const [earlier, latest] = [forecast.points.slice(0, -1), forecast.points.at(-1)];
    if (earlier.length < 2) {
        return null;
    }
    const said = averageText(predict(earlier, settings.maxMark, latest.index).value, settings);
    const happened = averageText(latest.average, settings);
    const outcome = forecast.outlook ? `So far you have ${happened}.` : `You got ${happened}.`;
    return `For ${latestName(forecast)}, the trend would have said ${said}. ${outcome}`;
}
