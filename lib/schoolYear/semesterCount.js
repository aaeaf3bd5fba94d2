import {partition} from "es-toolkit/array";
import {formatDate} from "../common/dates.js";
import {countOf, listOf} from "../common/text.js";
import {changeSettings} from "../gradebook/edits.js";
import {currentPlace} from "../gradebook/lookup.js";
import {missingNumbers, suggestSemester, takenNumbers} from "./suggestions.js";

/** How the current year goes on: its next semester's dates, or where it ends. */
function restOfYear(book, day) {
    const {year} = currentPlace(book);
    const number = takenNumbers(book, year, day).at(-1) + 1;
    if (!missingNumbers(book, year, day).includes(number)) {
        const last = year.semesters.at(-1);
        return `${year.name} ends with ${last.name}, on ${formatDate(last.endDate)}.`;
    }
    const {name, startDate, endDate} = suggestSemester(book, year, day, number);
    return `${name} will run from ${formatDate(startDate)} to ${formatDate(endDate)}.`;
}

/** Says which years another number of semesters in a year would affect. It changes no semester that exists. */
export function semesterCountText(book, semesterCount, day) {
    const next = changeSettings(book, {semesterCount});
    const fullCount = (under, year) => year.semesters.length + missingNumbers(under, year, day).length;
    const [changed, kept] = partition(book.years, (year) => fullCount(next, year) !== fullCount(book, year));
    const names = (years) => years.map(({name}) => name);
    return [
        `This applies to ${listOf([...names(changed), "the years that you add"])}.`,
        kept.length === 1 && `${kept[0].name} keeps its ${countOf(kept[0].semesters.length, "semester")}.`,
        kept.length > 1 && `${listOf(names(kept))} keep their semesters.`,
        currentPlace(book) && restOfYear(next, day),
        "No mark or date changes.",
    ]
        .filter(Boolean)
        .join(" ");
}
