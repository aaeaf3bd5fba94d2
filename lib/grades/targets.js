import {maxBy} from "es-toolkit/array";
import {FULL_WEIGHT} from "../common/limits.js";
import {snap} from "../common/numbers.js";
import {gradeBand, markedParts, subjectMark} from "./averages.js";
import {finalMarkWith, isPending, isWeighable, listedShare, partsOf, tally} from "./parts.js";

const FIRST_BAND_THAT_IS_NOT_GREEN = 2;

export function isOffTarget(subject, maxMark) {
    const mark = subjectMark(subject, maxMark);
    return subject.targetMark !== null && mark !== null && snap(mark) < snap(subject.targetMark);
}

/** A subject that is off target is never green, however high its mark. */
export function subjectBand(subject, maxMark) {
    const band = gradeBand(subjectMark(subject, maxMark), maxMark);
    return Math.max(band, isOffTarget(subject, maxMark) ? FIRST_BAND_THAT_IS_NOT_GREEN : 0);
}

/** R = (target·100 − earned) / pending weight: target 85 after 70 (40) → 95. */
function requirement(target, work, maxMark) {
    const required = snap((target * FULL_WEIGHT - work.earned) / work.pending);
    if (required <= 0) {
        return {status: "secured"};
    }
    return required > maxMark
        ? {status: "unreachable", best: finalMarkWith(work, maxMark)}
        : {status: "reachable", required};
}

/** The tally if one more mark, counting 1, came in `part`. */
function withOneMoreMark(subject, part, maxMark) {
    const {mean, weight} = markedParts(subject, maxMark);
    const pending = (FULL_WEIGHT * part.weight) / weight / (part.size + 1);
    return {earned: FULL_WEIGHT * mean - pending * part.graded.mean, pending};
}

/**
 * A `status`, with the `required` mark where one reaches the target and the `best` possible one where none does, and
 * the `pending` weight. An "open" subject has those for one more mark in `part`. A finished one that lacks weight has
 * them as `ifMore`.
 */
export function targetStatus(subject, maxMark, finished) {
    const target = subject.targetMark;
    if (target === null) {
        return {status: "no-target"};
    }
    const parts = partsOf(subject, maxMark);
    const work = tally(parts, listedShare);
    const onPending = () => ({...requirement(target, work, maxMark), pending: work.pending});
    const weightIsMissing = isWeighable(work.pending);
    if (
        subject.assessments.some(isPending) ||
        (weightIsMissing && !(finished && subjectMark(subject, maxMark) !== null))
    ) {
        return onPending();
    }

    const part = maxBy(
        parts.filter(({shared, size}) => shared && size > 0),
        ({weight}) => weight,
    );
    if (part && !finished) {
        return {...requirement(target, withOneMoreMark(subject, part, maxMark), maxMark), status: "open", part};
    }
    return {status: isOffTarget(subject, maxMark) ? "missed" : "met", ifMore: weightIsMissing ? onPending() : null};
}
