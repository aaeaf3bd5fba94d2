import {meanBy, sumBy} from "es-toolkit/math";
import {snap} from "../common/numbers.js";
import {currentPlace} from "../gradebook/lookup.js";
import {meanOfSemesters, semesterAverage} from "../grades/averages.js";
import {missingNumbers, suggestSemester, takenNumbers} from "../schoolYear/suggestions.js";
import {forecastOf} from "./forecast.js";
import {possibleEnds} from "./progress.js";

/** A year as the annual average will see it: what is `finished`, and the `weight` of each `unfinished` semester. */
function yearAhead(terms, maxMark) {
    const semesters = (finished) => terms.filter((term) => term.finished === finished).map(({semester}) => semester);
    const {subjects = []} = terms.findLast(({semester}) => semester.subjects.length > 0)?.semester ?? {};
    return {
        finished: meanOfSemesters(semesters(true), maxMark),
        unfinished: semesters(false),
        weight: sumBy(subjects, ({coefficient}) => coefficient) || 1,
    };
}

/**
 * (goal × (F + U) − Σ finished average × its weight) / U, over a year's `terms`, those still to come included:
 * 14 after 13.04 and 13.57 → 15.39. Null with no goal, or with nothing unfinished.
 */
export function neededAverage(goal, terms, maxMark) {
    const {finished, unfinished, weight} = yearAhead(terms, maxMark);
    const open = weight * unfinished.length;
    return goal === null || open === 0
        ? null
        : Math.max(0, snap((goal * (finished.weight + open) - finished.total) / open));
}

/** A semester that does not exist yet. */
export const termToCome = (name) => ({semester: {name, subjects: []}, finished: false});

function termsOfYear(book, {year, semester: current}, day) {
    const toCome = missingNumbers(book, year, day).filter((number) => number > takenNumbers(book, year, day).at(-1));
    return [
        ...year.semesters.map((semester) => ({semester, finished: semester.order < current.order})),
        ...toCome.map((number) => termToCome(suggestSemester(book, year, day, number).name)),
    ];
}

function goalStatus(needed, unfinished, maxMark) {
    const bound = (end) => snap(meanBy(unfinished, (semester) => possibleEnds(semester, maxMark)[end]));
    if (needed <= bound("min")) {
        return "secured";
    }
    return needed > bound("max") ? "out-of-reach" : "reachable";
}

/**
 * The current `year`: the average that it is `heading` for, if it has a mark, and for its goal the `status` and the
 * average `needed` in the semesters with these `names`. A semester with nothing left to grade counts as finished.
 */
export function yearOutlook(book, day) {
    const place = currentPlace(book);
    const {maxMark} = book.settings;
    const forecast = forecastOf(book, day);
    const isDone = ({min, max}) => min === max;
    const terms = termsOfYear(book, place, day).map((term) => ({
        ...term,
        finished: term.finished || isDone(possibleEnds(term.semester, maxMark)),
    }));
    const {finished, unfinished, weight} = yearAhead(terms, maxMark);

    function expectedEnd(semester) {
        const isInProgress = forecast.outlook && forecast.terms[forecast.points.at(-1).index].semester === semester;

        return isInProgress ? forecast.outlook.value : (semesterAverage(semester, maxMark) ?? forecast.ahead);
    }

    const hasMark = meanOfSemesters(place.year.semesters, maxMark).mean !== null;
    const heading = hasMark
        ? (finished.total + weight * sumBy(unfinished, expectedEnd)) / (finished.weight + weight * unfinished.length)
        : null;
    const {goal} = place.year;
    const needed = neededAverage(goal, terms, maxMark);
    const ending = snap(heading) >= goal ? "secured" : "out-of-reach";
    const status = goal === null ? null : needed === null ? ending : goalStatus(needed, unfinished, maxMark);
    return {year: place.year, heading, needed, status, names: unfinished.map(({name}) => name)};
}
