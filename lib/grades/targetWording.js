import {formatFigure, formatPlain, roundDown, roundHalfUp, roundUp, snap} from "../common/numbers.js";
import {subjectMark} from "./averages.js";
import {BARELY, roundsUpTo} from "./display.js";
import {hasSharedMarks} from "./parts.js";
import {isOffTarget, targetStatus} from "./targets.js";

const LIST_STATUS = {
    secured: "met",
    met: "met",
    reachable: "reachable",
    open: "reachable",
    unreachable: "unreachable",
    missed: "unreachable",
};

/** How far an off-target subject is behind: "by 15.00". */
function shortfallText(subject, maxMark) {
    const mark = subjectMark(subject, maxMark);
    const gap = snap(subject.targetMark - mark);
    return gap < 0.01 || roundsUpTo(mark, subject.targetMark) ? BARELY : `by ${formatFigure(gap)}`;
}

/** The coarse status that lists show. */
export function targetSummary(subject, maxMark, finished) {
    const status = LIST_STATUS[targetStatus(subject, maxMark, finished).status];
    const behind = isOffTarget(subject, maxMark) ? ` · Behind ${shortfallText(subject, maxMark)}` : "";
    return status ? `Target ${formatPlain(subject.targetMark)}: ${status}${behind}` : "No target";
}

// These two round so that neither promises too much.
const requiredText = ({required}) => formatFigure(required, roundUp);
const bestText = ({best}) => formatFigure(best, roundDown);
const remainingText = ({pending}) => `the remaining ${formatPlain(roundHalfUp(pending))}%`;

function openReport(result, target) {
    const next = `your next mark${result.part.category ? ` in ${result.part.category.name}` : ""}`;
    if (result.required !== undefined) {
        return {
            heading: `Next mark needed: ${requiredText(result)}`,
            detail: `Get this on ${next} to be at your target of ${target}.`,
        };
    }
    return result.best === undefined
        ? {heading: "On target so far", detail: `You stay at ${target} or more, whatever ${next} is.`}
        : {
              heading: "It takes more than one mark",
              detail: `Full marks on ${next} would bring you to ${bestText(result)}. Your target is ${target}.`,
          };
}

function ifMoreText(result) {
    const outcomes = {
        secured: () => "your target is safe",
        reachable: () => `you need ${requiredText(result)} on ${remainingText(result)}`,
        unreachable: () => `the best possible mark is ${bestText(result)}`,
    };
    return `If more marks come, ${outcomes[result.status]()}.`;
}

/** The finer words of Subject detail: a `heading`, a `detail` and sometimes a small `aside`. */
export function targetReport(subject, maxMark, finished) {
    const result = targetStatus(subject, maxMark, finished);
    const target = formatPlain(subject.targetMark);
    const soFar = hasSharedMarks(subject, maxMark) ? "This holds for the assessments listed so far." : null;
    const over = finished ? "The semester is over" : "Everything is graded";
    const aside = result.ifMore && ifMoreText(result.ifMore);

    switch (result.status) {
        case "open":
            return openReport(result, target);
        case "reachable":
            return {
                heading: `Required mark: ${requiredText(result)}`,
                detail: `Average this on ${remainingText(result)} to reach your target of ${target}.`,
            };
        case "unreachable":
            return {
                heading: "Unreachable",
                detail: `Best possible mark: ${bestText(result)}, with full marks on ${remainingText(result)}. Your target is ${target}.`,
                aside: soFar,
            };
        case "secured":
            return {
                heading: "Target already secured",
                detail: `You reach ${target} whatever you get on ${remainingText(result)}.`,
                aside: soFar,
            };
        case "met":
            return {heading: "Target met", detail: `${over}, and you reached ${target}.`, aside};
        case "missed":
            return {
                heading: "Target missed",
                detail: `${over}. You missed ${target} ${shortfallText(subject, maxMark)}.`,
                aside,
            };
        default:
            return {heading: "No target", detail: "Tap the pencil to set one, and see the mark that you need."};
    }
}
