import {sumBy} from "es-toolkit/math";
import {FULL_WEIGHT, RANGES} from "../common/limits.js";
import {snap} from "../common/numbers.js";
import {weightedMean} from "./mean.js";
import {memoizeOnScale} from "./scales.js";

export const isTyped = (assessment) => assessment.weight !== null;
export const isInRest = ({weight, categoryId, counts}) => weight === null && categoryId === null && counts > 0;
export const isGraded = ({mark, counts}) => mark !== null && counts > 0;
export const isPending = ({mark, counts}) => mark === null && counts > 0;

/** An assessment's size among the others of its part. By points, a test out of 50 is five times one out of 10. */
export const sizeOf = ({weight, counts, outOf}, {byPoints}, maxMark) =>
    weight ?? (byPoints ? counts * (outOf ?? maxMark) : counts);

/** The mark on the student's scale: 17 out of 20 → 85. */
export const scoreOf = ({mark, outOf}, maxMark) => (mark === null || outOf === null ? mark : (mark * maxMark) / outOf);

/** No assessment could weigh less than 1%, so less than that is no weight at all. */
export const isWeighable = (weight) => snap(weight) >= RANGES.weight.min;

const totalWeight = (records) => snap(sumBy(records, ({weight}) => weight ?? 0));

/** What typed weights and categories leave. */
export const restWeight = ({assessments, categories}) =>
    snap(FULL_WEIGHT - totalWeight(assessments) - totalWeight(categories));

/**
 * A subject's parts, whose weights total 100: the typed assessments together, then the `shared` ones, which are each
 * category and the rest. A part has the `size` of all that it lists, and the weighted mean of what is `graded`.
 */
export const partsOf = memoizeOnScale((subject, maxMark) => {
    const size = (assessment) => sizeOf(assessment, subject, maxMark);

    function part(shared, weight, belongs, category = null) {
        const assessments = subject.assessments.filter(belongs);
        const graded = weightedMean(assessments, (assessment) => scoreOf(assessment, maxMark), size);
        return {shared, category, weight, assessments, size: snap(sumBy(assessments, size)), graded};
    }

    return [
        part(false, totalWeight(subject.assessments), isTyped),
        ...subject.categories.map((category) =>
            part(true, category.weight, ({categoryId, counts}) => categoryId === category.id && counts > 0, category),
        ),
        part(true, restWeight(subject), isInRest),
    ];
});

/** The percentage of the subject's mark that an assessment has, among those listed so far. */
export function shareOf(subject, assessment, maxMark) {
    const part = partsOf(subject, maxMark).find(({assessments}) => assessments.includes(assessment));
    return part ? (part.weight * sizeOf(assessment, subject, maxMark)) / part.size : 0;
}
