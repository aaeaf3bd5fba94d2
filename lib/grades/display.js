import {formatFigure, formatPlain, NO_FIGURE, roundDown, roundHalfUp, roundUp, snap} from "../common/numbers.js";
import {subjectMark, toFourPoint, toPercent} from "./averages.js";
import {SCALES} from "./scales.js";
import {isOffTarget, pendingWeight, targetOutlook} from "./targets.js";

export const BARELY = "by less than 0.01";

/** A subject's or an assessment's mark, which always stays on the student's scale. */
export const markDisplay = (mark) => ({main: formatFigure(mark)});

/** An average as its `main` figure, with a `unit` after it and a second reading `beside` it where there is one. */
export function averageDisplay(average, {maxMark, gpaDisplay}) {
    if (average === null) {
        return {main: NO_FIGURE};
    }
    const figure = formatFigure(average);
    const {unit} = SCALES[maxMark];
    if (gpaDisplay === "four") {
        return {main: formatFigure(toFourPoint(average, maxMark)), beside: figure + unit};
    }
    return unit ? {main: figure, unit, beside: `${formatFigure(toPercent(average, maxMark))}%`} : {main: figure};
}

const displayText = ({main, unit = "", beside}) => `${main}${unit}${beside ? ` (${beside})` : ""}`;

/** An average inside a sentence: "3.20 (82.00)". */
export const averageText = (average, settings) => displayText(averageDisplay(average, settings));

const roundsUpTo = (mark, threshold) => snap(mark) < threshold && roundHalfUp(mark) >= roundHalfUp(threshold);

/** Explains a figure that reads 60.00 but has the band, and the 4.0 value, of 59.996. */
export function nearMissNote(mark, maxMark) {
    const floor = mark !== null && SCALES[maxMark].bandFloors.find((threshold) => roundsUpTo(mark, threshold));
    return floor ? `Under ${floor} ${BARELY}` : null;
}

/** How far an off-target subject is behind: "by 15.00". */
function shortfallText(subject) {
    const mark = subjectMark(subject);
    const gap = snap(subject.targetMark - mark);
    return gap < 0.01 || roundsUpTo(mark, subject.targetMark) ? BARELY : `by ${formatFigure(gap)}`;
}

const LIST_STATUS = {
    secured: "met",
    met: "met",
    reachable: "reachable",
    unreachable: "unreachable",
    missed: "unreachable",
};

/** The coarse status that lists show. */
function targetSummary(subject, maxMark) {
    const status = LIST_STATUS[targetOutlook(subject, maxMark).status];
    return status ? `Target ${formatPlain(subject.targetMark)}: ${status}` : "No target";
}

export const offTargetSummary = (subject, maxMark) =>
    `${targetSummary(subject, maxMark)} · Behind ${shortfallText(subject)}`;

export function subjectSummary(subject, maxMark) {
    const barelyBehind = isOffTarget(subject) && shortfallText(subject) === BARELY;
    const target = (barelyBehind ? offTargetSummary : targetSummary)(subject, maxMark);
    return `Coefficient ${formatPlain(subject.coefficient)} · ${target}`;
}

/** The finer words of Subject detail. Its two figures round so that neither promises too much. */
export function targetReport(subject, maxMark) {
    const {status, required, best} = targetOutlook(subject, maxMark);
    const target = formatPlain(subject.targetMark);
    const remaining = `the remaining ${formatPlain(pendingWeight(subject))}%`;
    switch (status) {
        case "reachable":
            return {
                heading: `Required mark: ${formatFigure(required, roundUp)}`,
                detail: `Average this on ${remaining} to reach your target of ${target}.`,
            };
        case "unreachable":
            return {
                heading: "Unreachable",
                detail: `Best possible mark: ${formatFigure(best, roundDown)}, with full marks on ${remaining}. Your target is ${target}.`,
            };
        case "secured":
            return {heading: "Target already secured", detail: `You reach ${target} whatever you get on ${remaining}.`};
        case "met":
            return {heading: "Target met", detail: `Everything is graded, and you reached ${target}.`};
        case "missed":
            return {
                heading: "Target missed",
                detail: `Everything is graded. You missed ${target} ${shortfallText(subject)}.`,
            };
        default:
            return {heading: "No target", detail: "Edit the subject to set one, and see the mark that you need."};
    }
}
