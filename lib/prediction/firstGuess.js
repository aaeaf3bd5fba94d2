import {clamp, mean, meanBy, sumBy} from "es-toolkit/math";
import {memoizeByIdentity} from "../common/memoize.js";
import {recordKey} from "../gradebook/lookup.js";
import {semesterAverage, subjectMark} from "../grades/averages.js";
import {exponentialSmoothing} from "./range.js";

// How the other subjects are going is believed as if this many more were going as usual.
const USUAL_SUBJECT_COUNT = 4;

const subjectsByName = memoizeByIdentity(({subjects}) => new Map(subjects.map((one) => [recordKey(one), one])));

const levelOf = (marks) => exponentialSmoothing(marks.filter((mark) => mark !== null)).level;

/**
 * What to expect of each of a `semester`'s subjects, apart from its own marks: its usual mark in the `earlier`
 * semesters, moved by how the other subjects are going. Without those semesters it is the others' mean, or null.
 */
export function firstGuesses(semester, earlier, maxMark) {
    const overall = levelOf(earlier.map((one) => semesterAverage(one, maxMark)));

    function usualMark(subject) {
        const namesakes = earlier.flatMap((one) => subjectsByName(one).get(recordKey(subject)) ?? []);
        return mean([overall, levelOf(namesakes.map((one) => subjectMark(one, maxMark))) ?? overall]);
    }

    const subjects = semester.subjects.map((subject) => ({
        mark: subjectMark(subject, maxMark),
        usual: earlier.length > 0 ? usualMark(subject) : null,
    }));

    return subjects.map((own) => {
        const others = subjects.filter((other) => other !== own && other.mark !== null);
        if (own.usual === null) {
            return others.length > 0 ? meanBy(others, ({mark}) => mark) : null;
        }
        const form = sumBy(others, ({mark, usual}) => mark - usual) / (others.length + USUAL_SUBJECT_COUNT);
        return clamp(own.usual + form, 0, maxMark);
    });
}
