import {findSubject, subjectChoices, recordKey} from "../gradebook/lookup.js";

/** What a subject shares with its namesakes in other semesters; undefined if it has been deleted. */
export function subjectKeyOf(years, subjectId) {
    const subject = findSubject(years, subjectId)?.subject;
    return subject && recordKey(subject);
}

/** The choice that stands for a subject name: the current semester's subject, else the latest. */
export const choiceFor = (book, key) => subjectChoices(book).find(({value}) => subjectKeyOf(book.years, value) === key);

/** The id to file a new note under when it is started from any semester's `subjectId`, or from none. */
export function subjectForNewNote(book, subjectId) {
    return (choiceFor(book, subjectKeyOf(book.years, subjectId)) ?? subjectChoices(book)[0]).value;
}
