import {toDay} from "../common/dates.js";
import {refuseIf} from "../common/errors.js";
import {defaultSemesterName, schoolYearName, suggestSemester} from "./defaults.js";
import {copySource, findAssessment, findSemester, findSubject, findYear, semesterIndex, timeline} from "./lookup.js";
import {roomProblem, subjectNamed, subjectNameProblem, weightProblem} from "./rules.js";

// An edit is (gradebook, values, {newId, now}) → gradebook. It keeps every object that it does not change, which is
// how the changed rows and the stale averages are found. Values without an id make a new record.

export function existing(found) {
    refuseIf(!found && "That no longer exists.");
    return found;
}

const without = (records, id) => records.filter((record) => record.id !== id);

/** Replaces the record with the same id, or appends it if there is room. */
function put(kind, records, record) {
    if (records.some(({id}) => id === record.id)) {
        return records.map((other) => (other.id === record.id ? record : other));
    }
    refuseIf(roomProblem(kind, records));
    return [...records, record];
}

/** Moves the record to its `order`. The caller renumbers. */
function putAt(kind, records, record) {
    const others = without(put(kind, records, record), record.id);
    return [...others.slice(0, record.order - 1), record, ...others.slice(record.order - 1)];
}

function renumber(records, move = (record, order) => ({...record, order})) {
    return records.map((record, index) => (record.order === index + 1 ? record : move(record, index + 1)));
}

/** A default name follows the position. */
export function moveSemester(semester, order) {
    const followsPosition = semester.name === defaultSemesterName(semester.order);
    return {...semester, order, name: followsPosition ? defaultSemesterName(order) : semester.name};
}

export const changeSettings = (book, values) => ({...book, settings: {...book.settings, ...values}});

/** Makes the latest semester current if the current one is gone. */
function withYears(book, years) {
    return findSemester(years, book.settings.currentSemesterId)
        ? {...book, years}
        : changeSettings({...book, years}, {currentSemesterId: timeline(years).at(-1)?.semester.id ?? null});
}

function withSemesters(book, year, semesters) {
    return withYears(book, put("years", book.years, {...year, semesters: renumber(semesters, moveSemester)}));
}

function withSubjects(book, {year, semester}, subjects) {
    return withSemesters(book, year, put("semesters", year.semesters, {...semester, subjects}));
}

function withAssessments(book, place, assessments) {
    return withSubjects(book, place, put("subjects", place.semester.subjects, {...place.subject, assessments}));
}

export function saveYear(book, {id, name, order}, {newId, now}) {
    const base = id
        ? existing(findYear(book.years, id))
        : {id: newId(), createdAt: now.toISOString(), goal: null, semesters: []};
    return withYears(book, renumber(putAt("years", book.years, {...base, name, order})));
}

/** Only a later semester can take over as the current one. */
export function saveSemester(book, {id, yearId, name, order, startDate, endDate, makeCurrent}, {newId}) {
    const year = existing(findYear(book.years, yearId));
    const base = id ? existing(findSemester(book.years, id)).semester : {id: newId(), yearId, subjects: []};
    const semester = {...base, name, order, startDate, endDate};
    const next = withSemesters(book, year, putAt("semesters", year.semesters, semester));
    const isLater = semesterIndex(next.years, base.id) > semesterIndex(next.years, next.settings.currentSemesterId);
    return makeCurrent && isLater ? changeSettings(next, {currentSemesterId: base.id}) : next;
}

/** Adds a semester with its suggested name and dates. */
export function addSuggestedSemester(book, yearOrder, order, context) {
    const suggestion = suggestSemester(book.years, yearOrder, order, toDay(context.now));
    return saveSemester(book, {...suggestion, yearId: book.years[yearOrder - 1].id, order}, context);
}

function withFirstSemester(book, yearName, context) {
    const next = book.years.length > 0 ? book : saveYear(book, {name: yearName, order: 1}, context);
    return timeline(next.years).length > 0 ? next : addSuggestedSemester(next, next.years.length, 1, context);
}

export function finishFirstRun(book, {yearName, ...settings}, context) {
    return withFirstSemester(changeSettings(book, {...settings, onboarded: true}), yearName, context);
}

/** Without a `semesterId`, it goes into the current semester, which is created if there is none. */
export function saveSubject(book, {id, semesterId, name, coefficient, colour, targetMark}, context) {
    const next = semesterId ? book : withFirstSemester(book, schoolYearName(toDay(context.now)), context);
    const place = existing(findSemester(next.years, semesterId ?? next.settings.currentSemesterId));
    const {subjects} = place.semester;
    refuseIf(subjectNameProblem(subjects, name, id));
    const base = id
        ? existing(subjects.find((subject) => subject.id === id))
        : {id: context.newId(), semesterId: place.semester.id, categories: [], assessments: []};
    return withSubjects(next, place, put("subjects", subjects, {...base, name, coefficient, colour, targetMark}));
}

export function saveAssessment(book, {id, subjectId, name, weight, mark, date}, {newId}) {
    const place = existing(findSubject(book.years, subjectId));
    const {assessments} = place.subject;
    const base = id
        ? existing(assessments.find((assessment) => assessment.id === id))
        : {id: newId(), subjectId, outOf: null, counts: 1, categoryId: null};
    const next = put("assessments", assessments, {...base, name, weight, mark, date});
    refuseIf(weightProblem(place.subject, weight, id));
    return withAssessments(book, place, next);
}

/** What copying into a semester takes (`fresh`) and skips (`skipped`), and from which `source`. */
export function subjectsToCopy(years, semesterId) {
    const {subjects} = existing(findSemester(years, semesterId)).semester;
    const source = existing(copySource(years, semesterId));
    const isThere = ({name}) => subjectNamed(subjects, name) !== undefined;
    const fresh = source.semester.subjects.filter((subject) => !isThere(subject));
    return {source, fresh, skipped: source.semester.subjects.filter(isThere)};
}

export function copySubjects(book, {semesterId}, context) {
    return subjectsToCopy(book.years, semesterId).fresh.reduce(
        (next, subject) => saveSubject(next, {...subject, id: undefined, semesterId}, context),
        book,
    );
}

const REMOVERS = {
    years(book, id) {
        return withYears(book, renumber(without(book.years, id)));
    },
    semesters(book, id) {
        const {year} = existing(findSemester(book.years, id));
        return withSemesters(book, year, without(year.semesters, id));
    },
    subjects(book, id) {
        const place = existing(findSubject(book.years, id));
        return withSubjects(book, place, without(place.semester.subjects, id));
    },
    assessments(book, id) {
        const place = existing(findAssessment(book.years, id));
        return withAssessments(book, place, without(place.subject.assessments, id));
    },
};

/** Sessions and notes are not part of the gradebook, so removing one leaves it as it is. */
export const removeRecord = (book, kind, id) => REMOVERS[kind]?.(book, id) ?? book;
