import {orderBy} from "es-toolkit/array";
import {roundDown, roundUp} from "../common/numbers.js";
import {canShareWeights, saveAssessment} from "../gradebook/assessmentEdits.js";
import {suggestAssessment} from "../gradebook/defaults.js";
import {draftIds} from "../gradebook/edits.js";
import {findSubject} from "../gradebook/lookup.js";
import {roomProblem, weightLeft} from "../gradebook/rules.js";
import {assessmentsByDate, semesterAverage, subjectMark} from "../grades/averages.js";
import {isPending, restWeight, isWeighable} from "../grades/parts.js";
import {forecastOf} from "./forecast.js";
import {possibleEnds} from "./progress.js";
import {predict} from "./trend.js";

/** The semester that a what-if sets, the averages that it can still end on, and where the control starts. */
export function whatIfScope({terms, points, index, value, outlook}, maxMark) {
    if (!outlook) {
        // An empty semester that is over is not the future.
        const firstUnfinished = terms.findIndex(({finished}) => !finished);
        return {index: Math.max(index, firstUnfinished), min: 0, max: maxMark, start: value};
    }
    const latest = points.at(-1).index;
    const ends = possibleEnds(terms[latest].semester, maxMark);
    const max = roundDown(ends.max);
    return {index: latest, min: Math.min(roundUp(ends.min), max), max, start: outlook.value};
}

/** The trend if the semester at `index` ended on `average`. */
export function whatIfTrend({points}, index, average, maxMark) {
    return predict([...points.filter((point) => point.index < index), {index, average}], maxMark);
}

/** Further assessments as the form would save them: one in each category, heaviest first, and one outside them if there is room. */
function nextAssessments(subject, day) {
    const {weight, ...next} = suggestAssessment(subject, day);
    const inCategories = orderBy(subject.categories, ["weight"], ["desc"]).map(({id, name}) => ({
        label: `A next mark in ${name}`,
        values: {...next, categoryId: id},
    }));
    const fits = isWeighable(restWeight(subject));
    if (!fits && (!canShareWeights(subject) || subject.assessments.some(isPending))) {
        return inCategories;
    }
    const weighting = fits ? {weight: weight && Math.min(weight, weightLeft(subject))} : {shareWeights: true};
    return [...inCategories, {label: "A next mark", values: {...next, ...weighting}}];
}

/** The assessments for which a mark can be tried, as {label, values}: the pending ones, then further ones. */
export function marksToTry(subject, day) {
    const pending = assessmentsByDate(subject)
        .filter(isPending)
        .map((values) => ({label: values.name, values}));
    return [...pending, ...(roomProblem("assessments", subject.assessments) ? [] : nextAssessments(subject, day))];
}

/** The gradebook as it would be with the assessment saved. Nothing is written. */
export const withTriedMark = (book, subjectId, values) =>
    saveAssessment(book, {...values, subjectId}, {newId: draftIds()});

/** The figures that a subject's marks move. */
export function figuresAround(book, subjectId, day) {
    const {semester, subject} = findSubject(book.years, subjectId);
    const {maxMark} = book.settings;
    return {
        subject,
        mark: subjectMark(subject, maxMark),
        average: semesterAverage(semester, maxMark),
        forecast: forecastOf(book, day),
    };
}
