import {minBy} from "es-toolkit/array";
import {meanBy} from "es-toolkit/math";
import {refuseIf} from "../common/errors.js";
import {snap} from "../common/numbers.js";
import {isInRest, isTyped} from "../grades/parts.js";
import {existing, put, withSubject} from "./edits.js";
import {findSubject} from "./lookup.js";
import {nameProblem, weightsProblem} from "./rules.js";

const ROUND_WEIGHTS = [100, 50, 40, 25, 20, 10, 5, 4, 2, 1];

/** Only a subject made of typed weights alone keeps its mark when they become counts. */
export const canShareWeights = ({assessments, categories}) =>
    categories.length === 0 && assessments.some(isTyped) && !assessments.some(isInRest);

/** Typed weights as counts in exactly the same proportions, with a usual one near 1: 20, 20, 40 → 1, 1, 2. */
export function withSharedWeights(subject) {
    const typed = subject.assessments.filter(isTyped);
    const usual = meanBy(typed, ({weight}) => weight);
    const dividesExactly = (unit) => typed.every(({weight}) => Math.abs(snap(weight / unit) * unit - weight) < 1e-12);
    const units = [typed.map(({weight}) => weight), ROUND_WEIGHTS]
        .map((list) => list.filter(dividesExactly))
        .find((list) => list.length > 0);
    const unit = minBy(units, (candidate) => Math.abs(Math.log(candidate / usual)));
    const share = (one) => (isTyped(one) ? {...one, weight: null, counts: snap(one.weight / unit)} : one);
    return {...subject, assessments: subject.assessments.map(share)};
}

/**
 * The `subject` with an `assessment` put in, and the `problem` if its weights do not fit. A typed weight overrules
 * `counts` and `categoryId`. A `newCategory` ({name, weight}) is made on the way.
 */
export function placeAssessment(subject, {id, name, mark, date, outOf = null, weight = null, ...sharing}, newId) {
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

/** With `shareWeights`, the subject's typed weights become counts first. */
export function saveAssessment(book, {subjectId, shareWeights, ...values}, {newId}) {
    const stored = existing(findSubject(book.years, subjectId)).subject;
    existing(!values.id || stored.assessments.some(({id}) => id === values.id));
    existing(!values.categoryId || stored.categories.some(({id}) => id === values.categoryId));
    refuseIf(values.newCategory && nameProblem("categories", stored.categories, values.newCategory.name));
    const {subject, problem} = placeAssessment(
        shareWeights && canShareWeights(stored) ? withSharedWeights(stored) : stored,
        values,
        newId,
    );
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
