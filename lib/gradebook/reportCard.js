import {minBy} from "es-toolkit/array";
import {refuseIf} from "../common/errors.js";
import {FULL_WEIGHT} from "../common/limits.js";
import {semesterAverage} from "../grades/averages.js";
import {leastUsedColour, positionChoices} from "./defaults.js";
import {addSuggestedSemester, saveAssessment, saveSubject, saveYear} from "./edits.js";
import {findYear, semesterIndex, timeline, timelineIndexAt} from "./lookup.js";
import {roomProblem, subjectNamed} from "./rules.js";

// A report card's destination is a year and a semester. Each is the id of an existing one (text), or the order that a
// new one will take (a number).

export const isNew = (choice) => typeof choice === "number";

function choicesAmong(kind, records, newLabel) {
    const slots = roomProblem(kind, records) ? [] : positionChoices(records);
    const slotChoices = slots.map(({value, label}) => ({
        value,
        label: records.length > 0 ? `${newLabel}, ${label[0].toLowerCase()}${label.slice(1)}` : newLabel,
    }));
    const recordChoices = records.map(({id, name}) => ({value: id, label: name}));
    return [slotChoices[0], ...recordChoices.flatMap((choice, index) => [choice, slotChoices[index + 1]])].filter(
        Boolean,
    );
}

const semestersOf = (years, year) => (isNew(year) ? [] : findYear(years, year).semesters);

export const reportCardYears = (years) => choicesAmong("years", years, "A new year");
export const reportCardSemesters = (years, year) =>
    choicesAmong("semesters", semestersOf(years, year), "A new semester");

/** The latest semester of a year that is past and has no marks, else a new first one, else the first. */
export function suggestedSemester({years, settings}, year) {
    const semesters = semestersOf(years, year);
    const current = semesterIndex(years, settings.currentSemesterId);
    const empty = semesters.findLast(
        (semester) => semesterAverage(semester) === null && semesterIndex(years, semester.id) < current,
    );
    return empty?.id ?? (roomProblem("semesters", semesters) ? semesters[0].id : 1);
}

/** An earlier gap is filled first. A first year that has two semesters already is most likely complete. */
export function suggestedYear(book) {
    const {years, settings} = book;
    const past = timeline(years).slice(0, Math.max(0, semesterIndex(years, settings.currentSemesterId)));
    const gap = past.findLast(({semester}) => semesterAverage(semester) === null);
    const startsNewYear = years.length === 0 || (years[0].semesters.length > 1 && !roomProblem("years", years));
    return gap?.year.id ?? (startsNewYear ? 1 : years[0].id);
}

/** The subjects that the destination has (`own`), and those that its rows start from (`template`). */
export function destinationSubjects(years, {year, semester}) {
    const target = semestersOf(years, year).find(({id}) => id === semester);
    const own = target?.subjects ?? [];
    if (own.length > 0) {
        return {own, template: own};
    }
    const yearOrder = isNew(year) ? year : findYear(years, year).order;
    const position = timelineIndexAt(years, yearOrder, target?.order ?? semester) - (target ? 0 : 0.5);
    const filled = timeline(years)
        .map((place, index) => ({subjects: place.semester.subjects, distance: Math.abs(index - position)}))
        .filter(({subjects}) => subjects.length > 0);
    return {own, template: minBy(filled, ({distance}) => distance)?.subjects ?? []};
}

export const isLocked = (subject) => subject.assessments.length > 0;

export function lockedProblem(subjects, name) {
    const subject = subjectNamed(subjects, name);
    return subject && isLocked(subject) ? `${subject.name} already has assessments in this semester.` : null;
}

/** Saves each row's mark as one assessment of weight 100, through the same edits as the ordinary forms. */
export function saveReportCard(book, {year, yearName, semester, rows}, context) {
    const {template} = destinationSubjects(book.years, {year, semester});
    let next = isNew(year) ? saveYear(book, {name: yearName, order: year}, context) : book;
    const yearOrder = isNew(year) ? year : findYear(book.years, year).order;
    next = isNew(semester) ? addSuggestedSemester(next, yearOrder, semester, context) : next;
    const target = () =>
        next.years[yearOrder - 1].semesters.find(({id, order}) => semester === (isNew(semester) ? order : id));

    for (const {name, coefficient, mark} of rows) {
        const {id: semesterId, subjects, endDate} = target();
        refuseIf(lockedProblem(subjects, name));
        const colour = subjectNamed(template, name)?.colour ?? leastUsedColour([...template, ...subjects]);
        const base = subjectNamed(subjects, name) ?? {semesterId, name, colour, targetMark: null};
        next = saveSubject(next, {...base, coefficient}, context);
        const subjectId = subjectNamed(target().subjects, name).id;
        next = saveAssessment(next, {subjectId, name: "Final mark", weight: FULL_WEIGHT, mark, date: endDate}, context);
    }
    return next;
}
