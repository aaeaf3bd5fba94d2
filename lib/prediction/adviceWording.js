import {formatFigure, formatPlain, roundUp} from "../common/numbers.js";
import {listOf} from "../common/text.js";
import {averageDisplay} from "../grades/display.js";
import {roughly} from "./range.js";
import {markRangeText, outOfText} from "./wording.js";

const CHANCES = [
    [0.9, "very likely"],
    [0.65, "likely"],
    [0.35, "could go either way"],
    [0.1, "unlikely"],
    [0, "very unlikely"],
];

/** The chance of a target in words, or null where there is none or nothing is left to chance. */
export function chanceText(outlook, maxMark) {
    const {chance, ungraded, subject} = outlook;
    if (chance === null || ungraded === 0) {
        return null;
    }
    const words = CHANCES.find(([floor]) => chance >= floor)[1];
    // Rounding outwards can bring the target into the range beside these words.
    const {low, high} = roughly(outlook, maxMark);
    const isInRange = chance > 0 && chance < 1 && low <= subject.targetMark && subject.targetMark <= high;
    return isInRange ? words.replace("very ", "") : words;
}

export function subjectOutlookText(outlook, maxMark) {
    return `Heading for about ${formatPlain(roughly(outlook, maxMark).value)}, likely ${markRangeText(outlook, maxMark)}`;
}

export function goalText({year, needed, status, names}, settings) {
    const goal = formatPlain(year.goal) + (settings.gpaDisplay === "four" ? outOfText(settings) : "");
    switch (status) {
        case "reachable":
            return `For ${goal} this year you need ${formatFigure(needed, roundUp)} ${names.length > 1 ? "on average " : ""}in ${listOf(names)}`;
        case "secured":
            return `Your goal of ${goal} this year is secured`;
        case "out-of-reach":
            return `Your goal of ${goal} this year is out of reach`;
        default:
            return null;
    }
}

export function yearText({heading, names}, settings) {
    return heading === null
        ? null
        : `This year ${names.length > 0 ? "is heading for about" : "ends on"} ${averageDisplay(heading, settings).main}`;
}

export function whereToWorkText({subject, mark, aim, isTarget, lift}, settings) {
    const step = isTarget
        ? `Reaching your target of ${formatPlain(aim)}`
        : `Going from ${formatFigure(mark)} to ${formatPlain(aim)}`;
    return `${step} in ${subject.name} would lift your semester average by ${formatFigure(lift)}${outOfText(settings)}.`;
}
