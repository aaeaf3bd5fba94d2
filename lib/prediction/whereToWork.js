import {maxBy} from "es-toolkit/array";
import {snap} from "../common/numbers.js";
import {subjectMark} from "../grades/averages.js";
import {isOffTarget} from "../grades/targets.js";

// As shares of the scale.
const MODEST_GAIN = 0.05;
const LEAST_LIFT = 0.0005;

/**
 * The `subject` of a term in progress in which a `gain` would `lift` the final average most. The gain leads to a
 * reachable target (`isTarget`), or without one is a modest gain in a subject under the average. Null if there is none.
 */
export function whereToWork({outlook, average}, maxMark) {
    function optionIn({subject, target, max}) {
        const mark = subjectMark(subject, maxMark);
        const isTarget = isOffTarget(subject, maxMark) && target.status === "reachable";
        const gain = isTarget ? subject.targetMark - mark : MODEST_GAIN * maxMark;
        const canGain = isTarget || (mark !== null && snap(mark) < snap(average) && snap(mark + gain) <= snap(max));
        const lift = snap((gain * subject.coefficient) / outlook.weight);
        return canGain && lift >= LEAST_LIFT * maxMark ? [{subject, mark, gain, isTarget, lift}] : [];
    }

    // Among equal gains, the lower mark has more room.
    const options = (outlook?.subjects ?? []).flatMap(optionIn).sort((a, b) => snap(a.mark - b.mark));
    const targets = options.filter(({isTarget}) => isTarget);
    return maxBy(targets.length > 0 ? targets : options, ({lift}) => lift) ?? null;
}
