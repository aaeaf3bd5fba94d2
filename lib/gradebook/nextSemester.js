import {pick} from "es-toolkit/object";
import {startNextSemester} from "../schoolYear/movingOn.js";
import {suggestAssessment} from "./defaults.js";
import {currentPlace} from "./lookup.js";
import {findNamed} from "./rules.js";
import {copySubject} from "./subjectEdits.js";

/** The subject of this one's name in the current semester. */
export const currentNamesake = (book, {name}) => findNamed(currentPlace(book).semester.subjects, name);

/** The `book` with the semester after the `subject`'s started, and a new assessment's `values` for the same subject there. */
export function intoNextSemester(stored, subject, {name, categoryId, newCategory, ...values}, context) {
    const started = startNextSemester(stored, {fromId: subject.semesterId}, context);
    const book = currentNamesake(started, subject)
        ? started
        : copySubject(started, subject, started.settings.currentSemesterId, context);
    const there = currentNamesake(book, subject);

    const wanted = newCategory ?? subject.categories.find(({id}) => id === categoryId);
    const category = wanted && findNamed(there.categories, wanted.name);
    return {
        book,
        values: {
            ...values,
            subjectId: there.id,
            name: name === suggestAssessment(subject).name ? suggestAssessment(there).name : name,
            categoryId: category?.id ?? null,
            newCategory: wanted && !category ? pick(wanted, ["name", "weight"]) : undefined,
        },
    };
}
