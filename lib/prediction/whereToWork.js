import {maxBy} from "es-toolkit/array";
import {roundDown, roundHalfUp, snap} from "../common/numbers.js";
import {gradedSubjects, subjectMark} from "../grades/averages.js";
import {SCALES} from "../grades/scales.js";
import {isOffTarget} from "../grades/targets.js";

const MODEST_GAIN = 0.05;

/**
 * The `subject` of the semester in progress in which getting to `aim` would `lift` the average most. The aim is its
 * target where that `isTarget` and can be reached, else a modest gain. Null if there is nothing to gain.
 */
export function whereToWork({outlook, terms, points}, maxMark) {
    const coefficients = gradedSubjects(terms[points.at(-1).index].semester, maxMark).weight;
    const options = (outlook?.subjects ?? [])
        .filter(({subject, ungraded}) => ungraded > 0 && subjectMark(subject, maxMark) !== null)
        .map(({subject, chance, max}) => {
            const mark = subjectMark(subject, maxMark);
            const isTarget = isOffTarget(subject, maxMark) && chance > 0;
            const aim = isTarget
                ? subject.targetMark
                : roundDown(Math.min(mark + MODEST_GAIN * maxMark, max), SCALES[maxMark].roughStep);
            return {subject, mark, aim, isTarget, lift: snap(((aim - mark) * subject.coefficient) / coefficients)};
        })
        .filter(({lift}) => roundHalfUp(lift) > 0)
        // Among equal gains, the lower mark has more room.
        .sort((a, b) => a.mark - b.mark);
    return maxBy(options, ({lift}) => lift) ?? null;
}
