import {minBy} from "es-toolkit/array";
import {isTyped, restWeight, isWeighable} from "../grades/parts.js";
import {roomProblem} from "./rules.js";

export const DEFAULT_SETTINGS = {
    maxMark: 100,
    gpaDisplay: "percent",
    level: "high",
    remindersEnabled: false,
    onboarded: false,
    adConsent: false,
    currentSemesterId: null,
    semesterCount: 2,
    lastByPoints: true,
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

/** Where all marks have typed weights, an empty weight would silently take all the rest, so the last is repeated. */
function suggestWeight({assessments}) {
    const counting = assessments.filter(({counts}) => counts > 0);
    return counting.every(isTyped) ? (counting.findLast(({mark}) => mark !== null)?.weight ?? null) : null;
}

export function suggestAssessment(subject, day) {
    const numbers = subject.assessments.map(({name}) => Number(/^Assessment (\d{1,3})$/i.exec(name)?.[1] ?? 0));
    const name = `Assessment ${Math.max(numbers.length, ...numbers) + 1}`;
    return {name, weight: suggestWeight(subject), mark: null, outOf: null, counts: 1, categoryId: null, date: day};
}

/** Whether a further assessment fits beside those that a subject lists. */
export function hasRoomForMore(subject) {
    return (
        !roomProblem("assessments", subject.assessments) &&
        (subject.categories.length > 0 || isWeighable(restWeight(subject)))
    );
}
