import {toDay} from "../common/dates.js";
import {refuseIf} from "../common/errors.js";
import {changeSettings, draftIds} from "../gradebook/edits.js";
import {currentPlace, semesterIndex, timeline} from "../gradebook/lookup.js";
import {roomProblem} from "../gradebook/rules.js";
import {copySubjects} from "../gradebook/subjectEdits.js";
import {addSuggestedSemester, addSuggestedYear} from "./edits.js";
import {missingNumbers, takenNumbers} from "./suggestions.js";

/** The gradebook with a semester straight after the current one, or null where the limit of years leaves no room. */
function withNextSemester(book, context) {
    const {year, semester} = currentPlace(book);
    const day = toDay(context.now);

    const number = takenNumbers(book, year, day)[semester.order - 1] + 1;
    if (missingNumbers(book, year, day).includes(number)) {
        return addSuggestedSemester(book, year.id, number, context);
    }
    if (semester.order < year.semesters.length) {
        return book;
    }
    const isLastYear = year.order === book.years.length;
    if (isLastYear && roomProblem("years", book.years)) {
        return null;
    }
    const next = isLastYear ? addSuggestedYear(book, year.order + 1, context) : book;
    const nextYear = next.years[year.order];
    return missingNumbers(next, nextYear, day).includes(1) ? addSuggestedSemester(next, nextYear.id, 1, context) : next;
}

function nextStep(book, context) {
    const next = currentPlace(book)?.semester.endDate < toDay(context.now) && withNextSemester(book, context);
    return next
        ? {book: next, place: timeline(next.years)[semesterIndex(next.years, book.settings.currentSemesterId) + 1]}
        : null;
}

/** The place that moving on would start, once the current semester's end date has passed. Else null. */
export function nextSemesterOffer(book, now) {
    return nextStep(book, {now, newId: draftIds()})?.place ?? null;
}

/** Makes the semester after `fromId` current, with the same subjects. */
export function startNextSemester(book, {fromId}, context) {
    const step = book.settings.currentSemesterId === fromId && nextStep(book, context);
    refuseIf(!step && "The next semester has already started.");
    const semesterId = step.place.semester.id;
    return copySubjects(changeSettings(step.book, {currentSemesterId: semesterId}), {semesterId}, context);
}
