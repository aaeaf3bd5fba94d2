import {minBy} from "es-toolkit/array";
import {addDays, addMonths} from "../common/dates.js";
import {RANGES} from "../common/limits.js";
import {semesterAverage} from "../grades/averages.js";
import {findSemester, timeline, timelineIndexAt} from "./lookup.js";
import {weightLeft} from "./rules.js";

const SEMESTER_MONTHS = 5;
const SCHOOL_YEAR_FIRST_MONTH = 8;
const USUAL_WEIGHT = 20;

export const DEFAULT_SETTINGS = {
    maxMark: 100,
    gpaDisplay: "percent",
    level: "high",
    remindersEnabled: false,
    onboarded: false,
    adConsent: false,
    currentSemesterId: null,
    semesterCount: 2,
};

export const SUBJECT_COLOURS = [
    {label: "Blue", value: "#1565C0"},
    {label: "Green", value: "#2E7D32"},
    {label: "Purple", value: "#7B1FA2"},
    {label: "Red", value: "#C62828"},
    {label: "Teal", value: "#00838F"},
    {label: "Orange", value: "#C25A00"},
    {label: "Pink", value: "#C2185B"},
    {label: "Brown", value: "#6D4C41"},
    {label: "Indigo", value: "#283593"},
    {label: "Grey", value: "#546E7A"},
];

export function leastUsedColour(subjects) {
    return minBy(SUBJECT_COLOURS, ({value}) => subjects.filter(({colour}) => colour === value).length).value;
}

/** "2027-01-06" → "2026–27" */
export function schoolYearName(day) {
    const [year, month] = day.split("-").map(Number);
    const first = month >= SCHOOL_YEAR_FIRST_MONTH ? year : year - 1;
    return `${first}–${String(first + 1).slice(2)}`;
}

/** The name for a new year at `order`, counted on from its neighbour: "Year 9" → "Year 10". */
export function suggestYearName(years, order, day) {
    const [neighbour, step] = order > 1 ? [years[order - 2], 1] : [years[0], -1];
    if (!neighbour) {
        return schoolYearName(day);
    }
    const shift = (digits) => String(Math.max(0, Number(digits) + step)).padStart(digits[0] === "0" ? 2 : 1, "0");
    const name = neighbour.name.replace(/\d+/g, shift);
    return name === neighbour.name ? schoolYearName(addMonths(day, 12 * step)) : name;
}

export const defaultSemesterName = (order) => `Semester ${order}`;

/** Five months next to the neighbouring semester, or from `day` if there is none. */
export function suggestSemester(years, yearOrder, order, day) {
    const places = timeline(years);
    const index = timelineIndexAt(years, yearOrder, order);
    const [before, after] = [places[index - 1], places[index]];
    const name = defaultSemesterName(order);
    if (after && (!before || (order === 1 && after.year.order === yearOrder))) {
        const {startDate} = after.semester;
        return {name, startDate: addMonths(startDate, -SEMESTER_MONTHS), endDate: addDays(startDate, -1)};
    }
    const startDate = before ? addDays(before.semester.endDate, 1) : day;
    return {name, startDate, endDate: addDays(addMonths(startDate, SEMESTER_MONTHS), -1)};
}

export function currentSemesterHasMarks({years, settings}) {
    const current = findSemester(years, settings.currentSemesterId);
    return current !== undefined && semesterAverage(current.semester) !== null;
}

/** The weight repeats the last one entered, as far as there is room. */
export function suggestAssessment(subject, day) {
    const weight = Math.min(subject.assessments.at(-1)?.weight ?? USUAL_WEIGHT, weightLeft(subject));
    return {
        name: `Assessment ${subject.assessments.length + 1}`,
        weight: weight >= RANGES.weight.min ? weight : null,
        mark: null,
        date: day,
    };
}

/** Where a year or semester can go among its siblings. */
export function positionChoices(siblings, ownId) {
    const others = siblings.filter(({id}) => id !== ownId);
    return [
        {value: 1, label: others.length > 0 ? `Before ${others[0].name}` : "First"},
        ...others.map(({name}, index) => ({value: index + 2, label: `After ${name}`})),
    ];
}
