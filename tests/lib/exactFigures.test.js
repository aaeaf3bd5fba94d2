import fc from "fast-check";
import {readFileSync} from "node:fs";
import {figuresOf} from "@/scripts/figures-of";
import {anyGradebook, mapSubjects, toFiguresInput} from "../support/arbitraries";

const CASES = readFileSync("tests/fixtures/grade-cases.jsonl", "utf8").trim().split("\n").map(JSON.parse);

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

const exactSubject = ({assessments}) =>
    exactMean(assessments.map(({mark, weight}) => [mark === null ? null : exact(mark), exact(weight)]));
const exactSemester = ({subjects}) =>
    exactMean(subjects.map((one) => [exactSubject(one).mean, exact(one.coefficient)]));

function exactTarget(subject, maxMark) {
    const {sum, weight, mean} = exactSubject(subject);
    const pending = minus(exact(100), weight);
    if (subject.targetMark === null) {
        return {status: "no-target"};
    }
    if (pending[0] === 0n) {
        return {status: below(mean, exact(subject.targetMark)) ? "missed" : "met"};
    }
    const required = over(minus(exact(subject.targetMark * 100), sum), pending);
    const best = plus(sum, times(pending, exact(maxMark)));
    if (below(exact(maxMark), required)) {
        return {status: "unreachable", best: cents(best[0] / best[1])};
    }
    const roundedUp = cents((100n * required[0] + required[1] - 1n) / required[1]);
    return required[0] > 0n ? {status: "reachable", required: roundedUp} : {status: "secured"};
}

function exactPrediction(years, maxMark) {
    const points = years
        .flatMap((year) => year.semesters)
        .map((semester, index) => [exact(index), exactSemester(semester).mean])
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
        fc.property(anyGradebook, (book) => {
            const {maxMark} = book.settings;
            expect(figuresOf(toFiguresInput(book))).toMatchObject({
                prediction: exactPrediction(book.years, maxMark),
                years: book.years.map(({semesters}) => ({
                    average: halfUp(
                        exactMean(semesters.map(exactSemester).map(({mean, weight}) => [mean, weight])).mean,
                    ),
                    semesters: semesters.map((semester) => ({
                        average: halfUp(exactSemester(semester).mean),
                        subjects: semester.subjects.map((one) => ({
                            mark: halfUp(exactSubject(one).mean),
                            ...exactTarget(one, maxMark),
                        })),
                    })),
                })),
            });
        }),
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
            expect(inOrder).toEqual(figuresOf(toFiguresInput(book)));
        }),
    );
});
