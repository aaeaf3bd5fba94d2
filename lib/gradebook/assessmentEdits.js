import {minBy} from "es-toolkit/array";
import {refuseIf} from "../common/errors.js";
import {RANGES} from "../common/limits.js";
import {snap} from "../common/numbers.js";
import {isInRest, isTyped} from "../grades/parts.js";
import {existing, put, withSubject} from "./edits.js";
import {findSubject} from "./lookup.js";
import {nameProblem, weightsProblem} from "./rules.js";

const ROUND_WEIGHTS = [100, 50, 40, 25, 20, 10, 5, 4, 2, 1];

/** Only a subject made of typed weights alone keeps its mark when they become counts. */
export const canShareWeights = ({assessments, categories}) =>
    categories.length === 0 && assessments.some(isTyped) && !assessments.some(isInRest);

/**
 * The `subject` with its typed weights as counts in exactly the same proportions, and what a usual mark `counts` there,
 * which is 1 or near it: 20, 20, 40 → 1, 1, 2. Usual is the lower median of the marks so far, as an exam is not.
 */
function withSharedWeights(subject) {
    const typed = subject.assessments.filter(isTyped);
    const graded = typed.filter(({mark}) => mark !== null);
    const weights = (graded.length > 0 ? graded : typed).map(({weight}) => weight).sort((a, b) => a - b);
    const usual = weights[(weights.length - 1) >> 1];
    const dividesExactly = (unit) => typed.every(({weight}) => Math.abs(snap(weight / unit) * unit - weight) < 1e-12);
    const unit = minBy([usual, ...ROUND_WEIGHTS].filter(dividesExactly), (candidate) =>
        Math.abs(Math.log(candidate / usual)),
    );
    const share = (one) => (isTyped(one) ? {...one, weight: null, counts: snap(one.weight / unit)} : one);
    return {subject: {...subject, assessments: subject.assessments.map(share)}, counts: snap(usual / unit)};
}

/**
 * The `subject` with an `assessment` put in, and the `problem` if its weights do not fit. A typed weight overrules
 * `counts` and `categoryId`. A `newCategory` ({name, weight}) is made on the way. With `shareWeights`, the typed weights
 * become counts first.
 */
export function placeAssessment(subject, {shareWeights, ...values}, newId) {
    if (shareWeights && canShareWeights(subject)) {
        const shared = withSharedWeights(subject);
        const counts = Math.min(snap(shared.counts * (values.counts ?? 1)), RANGES.counts.max);
        return placeAssessment(shared.subject, {...values, weight: null, counts}, newId);
    }
    const {id, name, mark, date, outOf = null, weight = null, ...sharing} = values;
    const {counts = 1, categoryId = null, newCategory} = weight === null ? sharing : {};
    const added = newCategory && {id: newId(), subjectId: subject.id, ...newCategory};
    const assessment = {
        id: id ?? newId(),
        subjectId: subject.id,
        name,
        weight,
        mark,
        date,
        outOf,
        counts,
        categoryId: added?.id ?? categoryId,
    };
    const next = {
        ...subject,
        categories: added ? put("categories", subject.categories, added) : subject.categories,
        assessments: put("assessments", subject.assessments, assessment),
    };
    return {subject: next, assessment, problem: weightsProblem(next, weight ?? added?.weight)};
}

export function saveAssessment(book, {subjectId, ...values}, {newId}) {
    const stored = existing(findSubject(book.years, subjectId)).subject;
    existing(!values.id || stored.assessments.some(({id}) => id === values.id));
    existing(!values.categoryId || stored.categories.some(({id}) => id === values.categoryId));
    refuseIf(values.newCategory && nameProblem("categories", stored.categories, values.newCategory.name));
    const {subject, problem} = placeAssessment(stored, values, newId);
    refuseIf(problem);
    return withSubject(book, subject);
}

/** Takes a subject from `after` a save back to `before` it. */
export function undoSave(book, {before, after}) {
    refuseIf(
        findSubject(book.years, after.id)?.subject !== after &&
            `${after.name} has changed since, so that cannot be undone.`,
    );
    return withSubject(book, before);
}
