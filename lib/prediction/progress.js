import {FULL_WEIGHT} from "../common/limits.js";
import {meanByCoefficient, subjectMark} from "../grades/averages.js";
import {
    finalMarkWith,
    hasSharedMarks,
    listedShare,
    partsOf,
    scoreOf,
    sizeOf,
    tally,
    isWeighable,
} from "../grades/parts.js";

// A part with a mark is never wholly ungraded, whatever the date.
const LEAST_SHARE = 0.02;

/**
 * No more of a shared part is graded than of the semester's dates has `elapsed`. Two more marks may always come at its
 * start and one at its end, so that a single mark is not half a semester.
 */
function gradedShareAfter(elapsed, part) {
    const {weight} = part.graded;
    const most = part.shared ? Math.min(Math.max(elapsed, LEAST_SHARE), weight / (weight + 2 - elapsed)) : 1;
    return Math.min(listedShare(part), most);
}

function tallyOrDone(subject, maxMark, gradedShare) {
    const work = tally(partsOf(subject, maxMark), gradedShare);
    return isWeighable(work.pending) ? work : {earned: FULL_WEIGHT * subjectMark(subject, maxMark), pending: 0};
}

/** A subject's `earned` and `pending` weight, and its `marks` with the weight that each has in the end. */
export function progressOf(subject, maxMark, elapsed) {
    const gradedShare = (part) => gradedShareAfter(elapsed, part);
    const marks = partsOf(subject, maxMark).flatMap((part) =>
        part.assessments
            .filter(({mark}) => mark !== null)
            .map((one) => ({
                score: scoreOf(one, maxMark),
                weight: (part.weight * gradedShare(part) * sizeOf(one, subject, maxMark)) / part.graded.weight,
            })),
    );
    const mayGrow = hasSharedMarks(subject, maxMark);
    return {
        ...(mayGrow ? tally(partsOf(subject, maxMark), gradedShare) : tallyOrDone(subject, maxMark, gradedShare)),
        marks,
    };
}

/** The lowest and highest average that a semester can still end on. Only marks with typed weights are certain. */
export function possibleEnds({subjects}, maxMark) {
    const certain = (subject) => tallyOrDone(subject, maxMark, (part) => (part.shared ? 0 : listedShare(part)));
    const endingWith = (mark) =>
        meanByCoefficient(subjects, (subject) => finalMarkWith(certain(subject), mark)).mean ?? mark;
    return {min: endingWith(0), max: endingWith(maxMark)};
}
