import {sumBy} from "es-toolkit/math";
import {memoizeByIdentity} from "../common/memoize.js";
import {snap} from "../common/numbers.js";
import {SCALES} from "./scales.js";

/** Σ(value·weight) / Σ(weight) over the entries that have a value: 80 (40) and 90 (60) → 86. */
export function weightedMean(entries, valueOf, weightOf) {
    let total = 0;
    let weight = 0;
    for (const entry of entries) {
        const value = valueOf(entry);
        if (value !== null) {
            total += value * weightOf(entry);
            weight += weightOf(entry);
        }
    }
    return {mean: weight > 0 ? total / weight : null, total, weight: snap(weight)};
}

/** The graded assessments of a subject: their weighted `mean`, their `total` of mark·weight, and their `weight`. */
export const gradedWork = memoizeByIdentity((subject) =>
    weightedMean(
        subject.assessments,
        (assessment) => assessment.mark,
        (assessment) => assessment.weight,
    ),
);

export const subjectMark = (subject) => gradedWork(subject).mean;

const gradedSubjects = memoizeByIdentity((semester) =>
    weightedMean(semester.subjects, subjectMark, (subject) => subject.coefficient),
);

export const semesterAverage = (semester) => gradedSubjects(semester).mean;

/** Semester averages, each weighted by the coefficients of its graded subjects. */
export function annualAverage(year) {
    return weightedMean(year.semesters, semesterAverage, (semester) => gradedSubjects(semester).weight).mean;
}

export function assignedWeight(assessments) {
    return snap(sumBy(assessments, (assessment) => assessment.weight));
}

export const toPercent = (mark, maxMark) => (mark / maxMark) * 100;

/** 0 below 60%, then 1.0 rising by 0.1 a percent to 4.0 at 90%: 82% → 3.2. */
export function toFourPoint(average, maxMark) {
    const percent = snap(toPercent(average, maxMark));
    return percent < 60 ? 0 : Math.min(4, 1 + (percent - 60) / 10);
}

/** 0 for the best band, 4 for the worst. */
export function gradeBand(mark, maxMark) {
    return SCALES[maxMark].bandFloors.filter((floor) => snap(mark) < floor).length;
}

/** The graded subjects of a semester, best first. */
export function rankSubjects(semester) {
    return semester.subjects
        .map((subject) => ({subject, mark: subjectMark(subject)}))
        .filter(({mark}) => mark !== null)
        .sort((a, b) => snap(b.mark) - snap(a.mark));
}

/** Assessments of one day keep their order of entry. */
export const assessmentsByDate = memoizeByIdentity((subject) =>
    [...subject.assessments].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date)),
);
