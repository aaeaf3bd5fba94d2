import fc from "fast-check";
import {readFileSync} from "node:fs";
import {isFinished} from "@/lib/gradebook/lookup";
import {figuresOf} from "@/scripts/figures/figuresOf";
import {anyGradebook, mapSubjects, toFiguresInput} from "../support/arbitraries";

const CASES = ["grade-cases", "real-mark-cases"].flatMap((name) =>
    readFileSync(`tests/fixtures/${name}.jsonl`, "utf8").trim().split("\n").map(JSON.parse),
);

test.each(CASES)("$name", ({gradebook, expected}) => {
    expect(figuresOf(gradebook)).toMatchObject(expected);
});

// An independent working of the rules in exact fractions, as [numerator, denominator].
const exact = (value) => [BigInt(Math.round(value * 100)), 100n];
const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
const minus = (x, [c, d]) => plus(x, [-c, d]);
const times = ([a, b], [c, d]) => [a * c, b * d];
const over = ([a, b], [c, d]) => [a * d, b * c];
const total = (list) => list.reduce(plus, [0n, 1n]);
const below = (x, y) => minus(x, y)[0] < 0n;
const cents = (units) => (Number(units) / 100).toFixed(2);
const halfUp = (x) => x && cents((200n * x[0] + x[1]) / (2n * x[1]));

function exactMean(pairs) {
    const graded = pairs.filter(([value]) => value !== null);
    const weight = total(graded.map(([, share]) => share));
    const sum = total(graded.map(([value, share]) => times(value, share)));
    return {sum, weight, mean: graded.length > 0 ? over(sum, weight) : null};
}

const ONE = exact(1);
const HUNDRED = exact(100);
const roundedUp = (x) => cents((100n * x[0] + x[1] - 1n) / x[1]);
const roundedDown = (x) => cents((100n * x[0]) / x[1]);

/** Each typed assessment, each category and the rest, as {weight, shared, marks: [[mark, counts]]}. */
function exactParts({assessments, categories}, maxMark) {
    const entry = ({mark, outOf, counts}) => [
        mark === null ? null : over(times(exact(mark), exact(maxMark)), exact(outOf ?? maxMark)),
        exact(counts),
    ];
    const sharing = (id) =>
        assessments.filter((one) => one.weight === null && one.counts > 0 && one.categoryId === id).map(entry);
    const parts = [
        ...assessments
            .filter(({weight}) => weight !== null)
            .map((one) => ({weight: exact(one.weight), marks: [entry(one)]})),
        ...categories.map(({id, weight}) => ({weight: exact(weight), shared: true, marks: sharing(id)})),
    ];
    return [
        ...parts,
        {weight: minus(HUNDRED, total(parts.map(({weight}) => weight))), shared: true, marks: sharing(null)},
    ];
}

const markOfParts = (parts) => exactMean(parts.map(({marks, weight}) => [exactMean(marks).mean, weight])).mean;
const exactMark = (subject, maxMark) => markOfParts(exactParts(subject, maxMark));
const exactSemester = ({subjects}, maxMark) =>
    exactMean(subjects.map((one) => [exactMark(one, maxMark), exact(one.coefficient)]));

/** `endWith(mark)` is the final mark if all that is to come scores `mark`, which is a straight line. */
function exactNeed(target, endWith, maxMark) {
    const [worst, best] = [endWith(exact(0)), endWith(exact(maxMark))];
    if (!below(worst, target)) {
        return {status: "secured", required: null, best: null};
    }
    return below(best, target)
        ? {status: "unreachable", required: null, best: roundedDown(best)}
        : {
              status: "reachable",
              required: roundedUp(over(times(minus(target, worst), exact(maxMark)), minus(best, worst))),
              best: null,
          };
}

function exactTarget(subject, maxMark, finished) {
    if (subject.targetMark === null) {
        return {status: "no-target"};
    }
    const target = exact(subject.targetMark);
    const parts = exactParts(subject, maxMark);
    const mark = markOfParts(parts);
    const unassigned = total(parts.filter(({marks}) => marks.length === 0).map(({weight}) => weight));
    const listsPending = parts.some(({marks}) => marks.some(([value]) => value === null));
    if (mark === null || listsPending || (!finished && !below(unassigned, ONE))) {
        const filled = (part, value) => ({
            ...part,
            marks: part.marks.length === 0 ? [[value, ONE]] : part.marks.map(([own, counts]) => [own ?? value, counts]),
        });
        return exactNeed(target, (value) => markOfParts(parts.map((part) => filled(part, value))), maxMark);
    }
    const open = parts.filter(({shared, marks}) => shared && marks.length > 0);
    if (finished || open.length === 0) {
        return {status: below(mark, target) ? "missed" : "met", required: null, best: null};
    }
    const heaviest = open.reduce((most, part) => (below(most.weight, part.weight) ? part : most));
    const endWith = (value) =>
        markOfParts(parts.map((part) => (part === heaviest ? {...part, marks: [...part.marks, [value, ONE]]} : part)));
    return {...exactNeed(target, endWith, maxMark), status: "open"};
}

function exactTranscript(semesters, maxMark) {
    const STEPS = {60: 0.7, 63: 0.3, 67: 0.3, 70: 0.4, 73: 0.3, 77: 0.3, 80: 0.4, 83: 0.3, 87: 0.3, 90: 0.4, 93: 0.3};
    const points = (mark) =>
        total(
            Object.entries(STEPS)
                .filter(([floor]) => !below(mark, exact((floor * maxMark) / 100)))
                .map(([, step]) => exact(step)),
        );
    const marks = semesters
        .flatMap(({subjects}) => subjects)
        .map((one) => [exactMark(one, maxMark), exact(one.coefficient)]);
    return halfUp(exactMean(marks.map(([mark, weight]) => [mark && points(mark), weight])).mean);
}

function exactNeeded(book, {goal, semesters}) {
    const finished = semesters
        .filter(({id}) => isFinished(book, id))
        .map((one) => exactSemester(one, book.settings.maxMark));
    const {sum, weight} = exactMean(finished.map((one) => [one.mean, one.weight]));
    const coefficients = semesters
        .findLast(({subjects}) => subjects.length > 0)
        ?.subjects.map(({coefficient}) => exact(coefficient)) ?? [ONE];
    const open = times(total(coefficients), exact(Math.max(2, semesters.length) - finished.length));
    if (open[0] === 0n) {
        return null;
    }
    const needed = over(minus(times(exact(goal), plus(weight, open)), sum), open);
    return needed[0] < 0n ? "0.00" : roundedUp(needed);
}

function exactPrediction(years, maxMark) {
    const points = years
        .flatMap((year) => year.semesters)
        .map((semester, index) => [exact(index), exactSemester(semester, maxMark).mean])
        .filter(([, average]) => average);
    if (points.length < 2) {
        return points.length === 0 ? null : {value: halfUp(points[0][1])};
    }
    const [meanX, meanY] = [0, 1].map((axis) => over(total(points.map((point) => point[axis])), exact(points.length)));
    const moment = (axis) => total(points.map((point) => times(minus(point[0], meanX), point[axis])));
    const raw = plus(meanY, times(over(moment(1), moment(0)), minus(plus(points.at(-1)[0], exact(1)), meanX)));
    if (below(exact(maxMark), raw)) {
        return {value: maxMark.toFixed(2), clamped: "max"};
    }
    return raw[0] < 0n ? {value: "0.00", clamped: "min"} : {value: halfUp(raw), clamped: null};
}

test("every figure equals the one from exact fractions", () => {
    fc.assert(
        fc.property(anyGradebook, fc.nat(12), fc.nat(2000), (generated, current, share) => {
            const {maxMark} = generated.settings;
            const all = generated.years.flatMap((year) => year.semesters);
            const book = {
                settings: {maxMark, currentSemesterId: all[current % all.length]?.id},
                years: generated.years.map((year) => ({...year, goal: Math.round((share * maxMark) / 20) / 100})),
            };
            const semesterFigures = (semester) => ({
                average: halfUp(exactSemester(semester, maxMark).mean),
                transcript: exactTranscript([semester], maxMark),
                subjects: semester.subjects.map((one) => ({
                    mark: halfUp(exactMark(one, maxMark)),
                    ...exactTarget(one, maxMark, isFinished(book, semester.id)),
                })),
            });
            const yearFigures = (year) => ({
                average: halfUp(
                    exactMean(
                        year.semesters
                            .map((one) => exactSemester(one, maxMark))
                            .map(({mean, weight}) => [mean, weight]),
                    ).mean,
                ),
                needed: exactNeeded(book, year),
                semesters: year.semesters.map(semesterFigures),
            });
            expect(figuresOf(toFiguresInput(book))).toMatchObject({
                prediction: exactPrediction(book.years, maxMark),
                transcript: exactTranscript(all, maxMark),
                years: book.years.map(yearFigures),
            });
        }),
        {numRuns: 400},
    );
});

test("the order of entry never matters", () => {
    const reversed = (list) => [...list].reverse();
    fc.assert(
        fc.property(anyGradebook, (book) => {
            const years = mapSubjects(
                book.years,
                (one) => ({...one, assessments: reversed(one.assessments)}),
                reversed,
            );
            const figures = figuresOf(toFiguresInput({...book, years}));
            const inOrder = {...figures, years: mapSubjects(figures.years, (one) => one, reversed)};
            inOrder.outlook?.subjects.reverse();
            expect(inOrder).toEqual(figuresOf(toFiguresInput(book)));
        }),
    );
});
