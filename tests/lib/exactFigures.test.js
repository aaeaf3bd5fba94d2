import fc from "fast-check";
import {readFileSync} from "node:fs";
import {figuresOf} from "@/scripts/figures/figuresOf";
import {anyGradebook, isFinished, mapSubjects, toFiguresInput} from "../support/arbitraries";

const CASES = ["grade-cases", "real-mark-cases", "school-year-cases"].flatMap((name) =>
    readFileSync(`tests/fixtures/${name}.jsonl`, "utf8").trim().split("\n").map(JSON.parse),
);

test.each(CASES)("$name", ({gradebook, expected}) => {
    expect(figuresOf(gradebook)).toMatchObject(expected);
});

test("Pronote’s manual: 18/20, 2/10 and 1/5 give 12.00 by points, and 8.67 with equal marks", () => {
    const assessments = [
        {mark: 18, outOf: 20},
        {mark: 2, outOf: 10},
        {mark: 1, outOf: 5},
    ];
    const subjects = [true, false].map((byPoints) => ({coefficient: 1, byPoints, assessments}));
    const [semester] = figuresOf({maxMark: 20, years: [{semesters: [{subjects}]}]}).years[0].semesters;
    expect(semester.subjects.map(({mark}) => mark)).toEqual(["12.00", "8.67"]);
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

/** Each typed assessment, each category and the rest, as {weight, shared, marks: [[mark, size]]}. */
function exactParts({assessments, categories, byPoints}, maxMark) {
    const entry = ({mark, outOf, counts}) => [
        mark === null ? null : over(times(exact(mark), exact(maxMark)), exact(outOf ?? maxMark)),
        times(exact(counts), exact(byPoints ? (outOf ?? maxMark) : 1)),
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
const exactMark = (subject, maxMark) =>
    subject.reported === null ? markOfParts(exactParts(subject, maxMark)) : exact(subject.reported);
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

const least = (list) => list.reduce((a, b) => (below(b, a) ? b : a));
const HALF = exact(0.5);

function listedShare({marks}) {
    return marks.length === 0 ? exact(0) : over(exactMean(marks).weight, total(marks.map(([, size]) => size)));
}

/** What is still to come in a subject: whether it is `settled`, and else each part's graded `share`. */
function exactTally(subject, maxMark, {finished, elapsed}) {
    const parts = exactParts(subject, maxMark);
    const unassigned = total(parts.filter(({marks}) => marks.length === 0).map(({weight}) => weight));
    const listsPending = parts.some(({marks}) => marks.some(([value]) => value === null));
    const isAllTyped = parts.every(({shared, marks}) => !shared || marks.length === 0);
    const isComplete = finished || (isAllTyped && below(unassigned, ONE));
    const settled = subject.reported !== null || (markOfParts(parts) !== null && !listsPending && isComplete);

    function share(part) {
        const n = exact(part.marks.filter(([value]) => value !== null).length);
        const byDate = [exact(Math.max(elapsed, 0.02)), over(n, minus(plus(n, exact(2)), exact(elapsed)))];
        return least([listedShare(part), ...(part.shared && !finished ? byDate : [])]);
    }
    return {parts, settled, share, listsMore: listsPending || !below(unassigned, ONE)};
}

function exactTarget(subject, maxMark, term) {
    if (subject.targetMark === null) {
        return {status: "no-target"};
    }
    const target = exact(subject.targetMark);
    const {parts, settled, share, listsMore} = exactTally(subject, maxMark, term);
    if (settled) {
        return {status: below(exactMark(subject, maxMark), target) ? "missed" : "met", required: null, best: null};
    }
    const endOf = (part, graded, value) =>
        plus(times(graded, exactMean(part.marks).mean ?? value), times(minus(ONE, graded), value));
    const [onAll, onListed] = [share, listedShare].map((shareOf) =>
        exactNeed(
            target,
            (value) => exactMean(parts.map((part) => [endOf(part, shareOf(part), value), part.weight])).mean,
            maxMark,
        ),
    );
    return onAll.status === "reachable" && listsMore && onListed.status === "reachable" ? onListed : onAll;
}

function isUnderHalf({semester, ...term}, maxMark) {
    function graded(subject) {
        const {parts, settled, share} = exactTally(subject, maxMark, term);
        if (term.finished || settled) {
            return exact(exactMark(subject, maxMark) === null ? 0 : 1);
        }
        return over(total(parts.map((part) => times(part.weight, share(part)))), HUNDRED);
    }
    return below(exactMean(semester.subjects.map((one) => [graded(one), exact(one.coefficient)])).mean, HALF);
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

function exactNeeded(goal, terms, maxMark) {
    const finished = terms.filter((term) => term.finished).map(({semester}) => exactSemester(semester, maxMark));
    const {sum, weight} = exactMean(finished.map((one) => [one.mean, one.weight]));
    const latest = terms.findLast(({semester}) => semester.subjects.length > 0);
    const own = latest ? total(latest.semester.subjects.map(({coefficient}) => exact(coefficient))) : ONE;
    const before = finished.findLast(({mean}) => mean !== null)?.weight;
    const mayGrow = before && !latest.finished && isUnderHalf(latest, maxMark) && below(own, before);
    const open = times(mayGrow ? before : own, exact(Math.max(2, terms.length) - finished.length));
    if (open[0] === 0n) {
        return null;
    }
    const needed = over(minus(times(exact(goal), plus(weight, open)), sum), open);
    return needed[0] < 0n ? "0.00" : roundedUp(needed);
}

function exactPrediction(terms, maxMark) {
    const points = [];
    let [previous, next] = [0, 0];
    terms.forEach((term, index) => {
        const marked = term.semester.subjects.filter((one) => exactMark(one, maxMark) !== null).length;
        next = marked > 0 ? index + 1 : next;
        if (marked > 0 && !(2 * marked < previous && isUnderHalf(term, maxMark))) {
            points.push([exact(index), exactSemester(term.semester, maxMark).mean]);
            previous = marked;
        }
    });
    if (points.length < 2) {
        return points.length === 0 ? null : {value: halfUp(points[0][1])};
    }
    const [meanX, meanY] = [0, 1].map((axis) => over(total(points.map((point) => point[axis])), exact(points.length)));
    const moment = (axis) => total(points.map((point) => times(minus(point[0], meanX), point[axis])));
    const raw = plus(meanY, times(over(moment(1), moment(0)), minus(exact(next), meanX)));
    if (below(exact(maxMark), raw)) {
        return {value: maxMark.toFixed(2), clamped: "max"};
    }
    return raw[0] < 0n ? {value: "0.00", clamped: "min"} : {value: halfUp(raw), clamped: null};
}

test("every figure equals the one from exact fractions", () => {
    fc.assert(
        fc.property(anyGradebook, fc.nat(12), fc.nat(2000), fc.nat(100), (generated, current, share, percent) => {
            const {maxMark} = generated.settings;
            const all = generated.years.flatMap((year) => year.semesters);
            const book = {
                settings: {maxMark, currentSemesterId: all[current % all.length]?.id},
                years: generated.years.map((year) => ({...year, goal: Math.round((share * maxMark) / 20) / 100})),
            };
            const elapsed = percent / 100;
            const termOf = (semester) => ({semester, finished: isFinished(book, semester.id), elapsed});
            const semesterFigures = (semester) => ({
                average: halfUp(exactSemester(semester, maxMark).mean),
                transcript: exactTranscript([semester], maxMark),
                subjects: semester.subjects.map((one) => ({
                    mark: halfUp(exactMark(one, maxMark)),
                    ...exactTarget(one, maxMark, termOf(semester)),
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
                needed: exactNeeded(year.goal, year.semesters.map(termOf), maxMark),
                semesters: year.semesters.map(semesterFigures),
            });
            expect(figuresOf(toFiguresInput(book, elapsed))).toMatchObject({
                prediction: exactPrediction(all.map(termOf), maxMark),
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
