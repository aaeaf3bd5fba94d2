import {mean, sum, sumBy} from "es-toolkit/math";
import {cumulativeStdNormalProbability} from "simple-statistics";
import {FULL_WEIGHT} from "../common/limits.js";
import {snap} from "../common/numbers.js";
import {recordKey} from "../gradebook/lookup.js";
import {meanByCoefficient, semesterAverage, subjectMark} from "../grades/averages.js";
import {weightedMean} from "../grades/mean.js";
import {finalMarkWith} from "../grades/parts.js";
import {targetStatus} from "../grades/targets.js";
import {progressOf} from "./progress.js";
import {exponentialSmoothing, fourInFive} from "./range.js";

// Typical standard deviations, as shares of the scale: of a mark around the student's level in a subject, of that
// level around the first guess, and of its drift during the semester.
const MARK_NOISE = 0.1;
const GUESS_ERROR = 0.09;
const DRIFT = 0.04;
// How many marks the typical noise counts for, and how many a whole subject usually has.
const TYPICAL_NOISE_COUNT = 4;
const USUAL_MARK_COUNT = 5;
// Subjects rise and fall together.
const CORRELATION = 0.3;

const SETTLED_CHANCE = {secured: 1, met: 1, unreachable: 0, missed: 0};

/** For a subject, the mean of the smoothed level of the `earlier` semesters and that of its own earlier marks. */
function firstGuesses(earlier, maxMark) {
    const levelOf = (marks) => exponentialSmoothing(marks.filter((mark) => mark !== null)).level;
    const overall = levelOf(earlier.map((semester) => semesterAverage(semester, maxMark)));
    const namesakes = earlier.map(({subjects}) => new Map(subjects.map((subject) => [recordKey(subject), subject])));

    return function guessFor(subject) {
        const own = levelOf(
            namesakes.flatMap((byName) => byName.get(recordKey(subject)) ?? []).map((one) => subjectMark(one, maxMark)),
        );
        return overall === undefined ? null : mean([overall, own ?? overall]);
    };
}

/** The `centre` of the marks to come with its `variance`, and the `noise` of one: the marks so far, pulled to the guess. */
function levelFrom(marks, guess, maxMark) {
    const guessVariance = (GUESS_ERROR * maxMark) ** 2;
    const typicalNoise = (MARK_NOISE * maxMark) ** 2;
    if (marks.length === 0) {
        return {centre: guess, variance: guessVariance, noise: typicalNoise};
    }
    const meanOf = (valueOf) => weightedMean(marks, valueOf, ({weight}) => weight).mean;
    const current = meanOf(({score}) => score);
    // Kish's effective sample size: one heavy mark among light ones is little more than one mark.
    const count = sumBy(marks, ({weight}) => weight) ** 2 / sumBy(marks, ({weight}) => weight ** 2);
    const noise =
        (TYPICAL_NOISE_COUNT * typicalNoise + count * meanOf(({score}) => (score - current) ** 2)) /
        (TYPICAL_NOISE_COUNT + count - 1);
    const variance = noise / count;
    if (guess === null) {
        return {centre: current, variance, noise};
    }
    const trust = guessVariance / (guessVariance + variance);
    return {centre: guess + trust * (current - guess), variance: trust * variance, noise};
}

/** The chance of the target, which never contradicts its status. */
function chanceOf(subject, {value, deviation, min, max}, maxMark) {
    const target = subject.targetMark;
    if (target === null) {
        return null;
    }
    const settled = SETTLED_CHANCE[targetStatus(subject, maxMark, false).status];
    if (settled !== undefined || target <= snap(min) || target > snap(max)) {
        return settled ?? Number(target <= snap(min));
    }
    return cumulativeStdNormalProbability(snap((value - target) / deviation));
}

function subjectOutlook(subject, progress, guess, maxMark) {
    const {centre, variance, noise} = levelFrom(progress.marks, guess, maxMark);
    const ungraded = progress.pending / FULL_WEIGHT;
    const luck = noise / Math.max(1, USUAL_MARK_COUNT * ungraded);
    const end = {
        value: finalMarkWith(progress, centre),
        deviation: ungraded * Math.sqrt(variance + luck + (DRIFT * maxMark) ** 2),
        min: finalMarkWith(progress, 0),
        max: finalMarkWith(progress, maxMark),
    };
    const chance = chanceOf(subject, end, maxMark);
    return {
        subject,
        coefficient: subject.coefficient,
        ungraded,
        ...end,
        ...fourInFive(end.value, end.deviation, end),
        chance,
    };
}

/**
 * Where a semester that has a mark is likely to end, given the `earlier` ones: its `value`, its range from `low` to
 * `high`, what is possible from `min` to `max`, its `gradedShare`, and the same for its `subjects`. Null if it is
 * finished or has nothing left to grade.
 */
export function outlookOf({semester, finished, elapsed}, earlier, maxMark) {
    const progress = semester.subjects.map((subject) => progressOf(subject, maxMark, elapsed));
    if (finished || progress.every(({pending}) => pending === 0)) {
        return null;
    }
    const guessFor = firstGuesses(earlier, maxMark);
    const subjects = semester.subjects.map((subject, index) => {
        const fallback = progress[index].marks.length === 0 ? semesterAverage(semester, maxMark) : null;
        return subjectOutlook(subject, progress[index], guessFor(subject) ?? fallback, maxMark);
    });

    const overall = (key) => meanByCoefficient(subjects, (subject) => subject[key]).mean;
    const coefficients = sumBy(subjects, ({coefficient}) => coefficient);
    const shares = subjects.map(({coefficient, deviation}) => (coefficient / coefficients) * deviation);
    const deviation = Math.sqrt(
        (1 - CORRELATION) * sumBy(shares, (share) => share ** 2) + CORRELATION * sum(shares) ** 2,
    );
    const end = {value: overall("value"), deviation, min: overall("min"), max: overall("max")};
    return {...end, ...fourInFive(end.value, deviation, end), gradedShare: snap(1 - overall("ungraded")), subjects};
}
