import {findSubject, subjectChoices} from "../gradebook/lookup.js";

/** The subjects that a session can have. From a second year on, each says its year. */
export function sessionSubjects(book, preferredId) {
    return subjectChoices(book, preferredId).map(({value}) => {
        const {year, subject} = findSubject(book.years, value);
        return {value, label: book.years.length > 1 ? `${subject.name} · ${year.name}` : subject.name};
    });
}
