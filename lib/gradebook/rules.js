import {FULL_WEIGHT, LIMITS} from "../common/limits.js";
import {formatPlain, snap} from "../common/numbers.js";
import {nameKey} from "../common/text.js";
import {assignedWeight} from "../grades/averages.js";
import {subjectKey} from "./lookup.js";

// Rules that span records. Each gives a message, or null. Forms show it beside a field, and edits refuse with it.

const HOLDERS = {years: "The app", semesters: "A year", subjects: "A semester", assessments: "A subject"};

export function roomProblem(kind, siblings, adding = 1) {
    return siblings.length + adding > LIMITS[kind]
        ? `${HOLDERS[kind]} can hold at most ${LIMITS[kind]} ${kind}.`
        : null;
}

export function subjectNamed(subjects, name) {
    const key = nameKey(name);
    return subjects.find((subject) => subjectKey(subject) === key);
}

export function subjectNameProblem(subjects, name, ownId) {
    const twin = subjectNamed(subjects, name);
    return twin && twin.id !== ownId ? `This semester already has a subject called ${twin.name}.` : null;
}

export function weightLeft(subject, ownId) {
    return snap(FULL_WEIGHT - assignedWeight(subject.assessments.filter(({id}) => id !== ownId)));
}

export function weightProblem(subject, weight, ownId) {
    const left = weightLeft(subject, ownId);
    if (snap(weight) <= left) {
        return null;
    }
    const rest = left > 0 ? `Only ${formatPlain(left)}% is left.` : "0% is left, so lower another weight first.";
    return `Weights in a subject cannot total more than ${FULL_WEIGHT}%. ${rest}`;
}
