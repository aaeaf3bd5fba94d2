import fc from "fast-check";
import {gradebook, subject} from "./school";

const hundredths = (min, max) => fc.integer({min: min * 100, max: max * 100}).map((units) => units / 100);

const markOn = (maxMark) => fc.oneof(fc.integer({min: 0, max: maxMark}), hundredths(0, maxMark));

function subjectOn(maxMark) {
    const mark = fc.option(markOn(maxMark));
    const marks = fc.oneof(
        fc.array(fc.tuple(mark, hundredths(1, 20)), {maxLength: 5}),
        fc.tuple(mark, mark, fc.integer({min: 10, max: 990})).map(([a, b, tenths]) => [
            [a, tenths / 10],
            [b, (1000 - tenths) / 10],
        ]),
    );
    return fc.record({marks, targetMark: mark, coefficient: hundredths(0.5, 10)});
}

export const subjectsOn = (maxMark, size = {maxLength: 4}) =>
    fc
        .array(subjectOn(maxMark), size)
        .map((list) => list.map(({marks, ...more}, index) => subject(`Subject ${index}`, marks, more)));

export const gradebookOn = (maxMark) =>
    fc.array(fc.array(subjectsOn(maxMark), {maxLength: 3}), {maxLength: 4}).map((years) => gradebook(years, {maxMark}));

export const anyGradebook = fc.constantFrom(100, 20).chain(gradebookOn);

/** A gradebook with every subject changed by `change`, and each list of subjects by `reorder`. */
export function mapSubjects(years, change, reorder = (list) => list) {
    return years.map((year) => ({
        ...year,
        semesters: year.semesters.map((semester) => ({...semester, subjects: reorder(semester.subjects.map(change))})),
    }));
}

/** The input of the figures script. */
export const toFiguresInput = ({years, settings}) => ({
    maxMark: settings.maxMark,
    years: mapSubjects(years, (one) => ({...one, target: one.targetMark})),
});

export const planInputs = fc.record({
    hoursPerWeekday: fc.array(
        fc.nat(16).map((halves) => halves / 2),
        {minLength: 7, maxLength: 7},
    ),
    sessionMin: fc.constantFrom(25, 45, 60),
    startDate: fc.integer({min: 16, max: 28}).map((day) => `2027-01-${day}`),
});
