import {minBy} from "es-toolkit/array";
import {refuseIf} from "../common/errors.js";
import {FULL_WEIGHT} from "../common/limits.js";
import {semesterAverage} from "../grades/averages.js";
import {withPastSemester} from "../schoolYear/past.js";
import {saveAssessment} from "./assessmentEdits.js";
import {leastUsedColour} from "./defaults.js";
import {findSemester, semesterIndex, timeline} from "./lookup.js";
import {findNamed} from "./rules.js";
import {saveSubject} from "./subjectEdits.js";

/** The nearest of the past `places` without marks, in the year `yearId` if that has one. Never the current one. */
export function suggestedPlace(places, maxMark, yearId) {
    const empty = places.slice(0, -1).filter(({semester}) => semesterAverage(semester, maxMark) === null);
    return empty.findLast(({year}) => year.id === yearId) ?? empty.at(-1) ?? places.at(-2) ?? places[0];
}

/** The subjects that a card for `places[index]` starts from: its own, else those of the nearest that has any. */
export function templateSubjects(places, index) {
    const filled = places
        .map(({semester: {subjects}}, at) => ({subjects, at}))
        .filter(({subjects}) => subjects.length > 0);
    return minBy(filled, ({at}) => Math.abs(at - index))?.subjects ?? [];
}

export const isLocked = (subject) => subject.assessments.length > 0;

export function lockedProblem(subjects, name) {
    const subject = findNamed(subjects, name);
    return subject && isLocked(subject) ? `${subject.name} already has assessments in this semester.` : null;
}

/** Saves each row's mark as the subject's only assessment, through the same edits as the ordinary forms. */
export function saveReportCard(stored, {key, rows}, context) {
    const {book, semesterId} = withPastSemester(stored, key, context);
    const template = templateSubjects(timeline(book.years), semesterIndex(book.years, semesterId));
    const semesterOf = ({years}) => findSemester(years, semesterId).semester;

    return rows.reduce((before, {name, coefficient, mark, outOf}) => {
        const {subjects, endDate} = semesterOf(before);
        refuseIf(lockedProblem(subjects, name));
        const colour = findNamed(template, name)?.colour ?? leastUsedColour([...template, ...subjects]);
        const base = findNamed(subjects, name) ?? {semesterId, name, colour, targetMark: null};
        const next = saveSubject(before, {...base, coefficient}, context);
        const {id: subjectId, categories} = findNamed(semesterOf(next).subjects, name);
        // Categories have taken weight already. A lone mark in one of them is the subject's mark just the same.
        const weighting = categories.length > 0 ? {categoryId: categories[0].id} : {weight: FULL_WEIGHT};
        return saveAssessment(next, {subjectId, name: "Final mark", mark, outOf, date: endDate, ...weighting}, context);
    }, book);
}
