import {FULL_WEIGHT} from "../common/limits.js";
import {snap} from "../common/numbers.js";
import {gradedWork, subjectMark} from "./averages.js";

/** Weight that no assessment has yet counts as pending. */
export const pendingWeight = (subject) => snap(FULL_WEIGHT - gradedWork(subject).weight);

/** The final mark if all pending weight scores `mark`: 70 (40), then 100 → 88. */
export function finalMarkWith(subject, mark) {
    return (gradedWork(subject).total + mark * pendingWeight(subject)) / FULL_WEIGHT;
}

/** (target·100 − Σ mark·weight) / pending weight: target 85 after 70 (40) → 95. */
function requiredMark(subject) {
    return snap(snap(subject.targetMark * FULL_WEIGHT - gradedWork(subject).total) / pendingWeight(subject));
}

export function isOffTarget(subject) {
    const mark = subjectMark(subject);
    return subject.targetMark !== null && mark !== null && snap(mark) < snap(subject.targetMark);
}

/** A `status`, with the `required` mark when "reachable" and the `best` possible one when "unreachable". */
export function targetOutlook(subject, maxMark) {
    if (subject.targetMark === null) {
        return {status: "no-target"};
    }
    if (pendingWeight(subject) <= 0) {
        return {status: isOffTarget(subject) ? "missed" : "met"};
    }
    const required = requiredMark(subject);
    if (required <= 0) {
        return {status: "secured"};
    }
    return required > maxMark
        ? {status: "unreachable", best: finalMarkWith(subject, maxMark)}
        : {status: "reachable", required};
}
