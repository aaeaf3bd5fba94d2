import {formatFigure} from "../common/numbers.js";
import {subjectMark} from "../grades/averages.js";
import {currentPlace, findSubject} from "./lookup.js";
import {currentNamesake} from "./nextSemester.js";

/** "Math 69.80 → 73.17". A subject that the save made has no `before`. */
function changeText(before, after, maxMark) {
    const [from, to] = [before, after].map((subject) => (subject ? subjectMark(subject, maxMark) : null));
    const figure = formatFigure(to);
    if (after.reported !== null) {
        return `${after.name} stays at ${figure}: the report card’s mark stands`;
    }
    if (formatFigure(from) !== figure) {
        return from === null ? `${after.name} starts at ${figure}` : `${after.name} ${formatFigure(from)} → ${figure}`;
    }
    return to === null ? `${after.name} has no mark yet` : `${after.name} stays at ${figure}`;
}

/** What a save in a subject did, from the gradebooks `before` and `after` it, and what undoing it does. */
export function saveTexts({before, after}, subjectId) {
    const {maxMark, currentSemesterId} = after.settings;
    const subjectIn = ({years}, id) => findSubject(years, id)?.subject;
    const [from, to] = [before, after].map((book) => subjectIn(book, subjectId));
    if (currentSemesterId === before.settings.currentSemesterId) {
        return {done: changeText(from, to, maxMark), undone: `Undone. ${changeText(to, from, maxMark)}`};
    }
    const there = currentNamesake(after, from);
    const [ended, next] = [before, after].map((book) => currentPlace(book).semester.name);
    return {
        done: `You are now in ${next}. ${changeText(subjectIn(before, there.id), there, maxMark)}`,
        undone: `Undone. You are back in ${ended}`,
    };
}
