import fc from "fast-check";
import {formatFigure, snap} from "@/lib/common/numbers";
import {targetStatus} from "@/lib/grades/targets";
import {chanceText, goalText, whereToWorkText, yearText} from "@/lib/prediction/adviceWording";
import {forecastOf} from "@/lib/prediction/forecast";
import {yearOutlook} from "@/lib/prediction/goal";
import {possibleEnds} from "@/lib/prediction/progress";
import {roughly} from "@/lib/prediction/range";
import {figuresAround, marksToTry, withTriedMark} from "@/lib/prediction/whatIf";
import {whereToWork} from "@/lib/prediction/whereToWork";
import {anyGradebook, gradebookOn, mapSubjects} from "../support/arbitraries";
import {gradebook, subject} from "../support/school";

const DAY = "2027-01-06";
const anyDay = fc.constantFrom("2026-08-01", "2026-10-15", DAY, "2027-04-01", "2028-01-01");
const expectAscending = (values) => expect(values.map(snap)).toEqual(values.map(snap).sort((a, b) => a - b));

function forEveryOutlook(books, check) {
    fc.assert(
        fc.property(books, anyDay, (book, day) => {
            const forecast = forecastOf(book, day);
            fc.pre(Boolean(forecast?.outlook));
            check(forecast, book, day);
        }),
    );
}

test("an outlook lies within what is still possible, as it is shown too", () => {
    forEveryOutlook(anyGradebook, ({outlook, terms, points}, {settings: {maxMark}}) => {
        const possible = possibleEnds(terms[points.at(-1).index].semester, maxMark);
        expectAscending([0, possible.min, outlook.min, outlook.max, possible.max, maxMark]);
        for (const estimate of [outlook, ...outlook.subjects].filter(({min, max}) => max - min > 0.01)) {
            const shown = roughly(estimate, maxMark);
            expectAscending([estimate.min, estimate.low, estimate.value, estimate.high, estimate.max]);
            expectAscending([estimate.min, shown.low, shown.value, shown.high, estimate.max]);
        }
    });
});

test("an outlook is the same on both scales", () => {
    const fifth = (mark) => (mark === null ? null : mark / 5);
    const onTwenty = (one) => ({
        ...one,
        targetMark: fifth(one.targetMark),
        assessments: one.assessments.map((test) => (test.outOf === null ? {...test, mark: fifth(test.mark)} : test)),
    });
    forEveryOutlook(gradebookOn(100), (forecast, book, day) => {
        const other = forecastOf(
            {settings: {...book.settings, maxMark: 20}, years: mapSubjects(book.years, onTwenty)},
            day,
        );
        const figures = (one, factor) => [
            ...[one, one.outlook, ...one.outlook.subjects].flatMap(({value, low, high}) =>
                [value, low, high].map((mark) => mark * factor),
            ),
            ...one.outlook.subjects.map(({chance}) => chance ?? -1),
        ];
        expect(figures(other, 5)).toEqual(figures(forecast, 1).map((value) => expect.closeTo(value, 6)));
    });
});

test("an outlook closes on the real average as the last mark arrives", () => {
    fc.assert(
        fc.property(fc.array(fc.nat(100), {minLength: 20, maxLength: 20}), fc.nat(100), (marks, before) => {
            const after = (count) =>
                forecastOf(
                    gradebook([
                        [
                            before,
                            [
                                subject(
                                    "Math",
                                    marks.slice(0, count).map((mark) => [mark, 5]),
                                ),
                            ],
                        ],
                    ]),
                    DAY,
                );
            const real = after(20).points[1].average;
            expect(after(20).outlook).toBeNull();
            for (const count of [10, 15, 19]) {
                const {value, low, high} = after(count).outlook;
                expect(snap(Math.max(Math.abs(value - real), high - low))).toBeLessThanOrEqual(100 - 5 * count);
            }
        }),
        {numRuns: 50},
    );
});

test("the words for a chance never contradict secured or unreachable", () => {
    const ALLOWED = {secured: "very likely", unreachable: "very unlikely"};
    forEveryOutlook(anyGradebook, ({outlook}, {settings: {maxMark}}) => {
        for (const one of outlook.subjects) {
            const {status} = targetStatus(one.subject, maxMark, false);
            const words =
                status === "no-target" || one.ungraded === 0
                    ? null
                    : (ALLOWED[status] ?? expect.stringMatching(/likely|either way/));
            expect(chanceText(one, maxMark)).toEqual(words);
        }
    });
});

test("the worked example in docs/prediction.md", () => {
    const {outlook, value, low, high, early} = forecastOf(gradebook([[80, 82, [subject("Math", [[50, 5]])]]]), DAY);

    expect(
        [outlook.value, outlook.deviation, outlook.low, outlook.high, value, low, high].map((one) => formatFigure(one)),
    ).toEqual(["66.38", "8.59", "55.38", "77.37", "40.67", "59.46", "85.15"]);
    expect(early).toBe(true);
});

test("shared marks are graded as far as the dates have passed, but never wholly or not at all", () => {
    const book = gradebook([[[subject("Math", [[70], [80]])]]]);
    const shares = ["2026-08-01", "2026-10-01", "2027-06-01"].map((day) => forecastOf(book, day).outlook.gradedShare);
    expect(shares).toEqual([0.02, 0.25, snap(2 / 3)]);
});

describe("a year's goal", () => {
    function read(semesters, goal) {
        const book = gradebook([semesters], {maxMark: 20, semesterCount: 3});
        book.years[0].goal = goal;
        const outlook = yearOutlook(book, DAY);
        return [goalText(outlook, book.settings), yearText(outlook, book.settings)];
    }

    test.each([[[13.04, 13.57]], [[13.04, 13.57, null]]])("after %j", (semesters) => {
        expect(read(semesters, 14)).toEqual([
            "For 14 this year you need 15.39 in Semester 3",
            "This year is heading for about 13.57",
        ]);
    });

    test.each([
        [
            [13, [subject("Math", [[12]])]],
            14,
            "For 14 this year you need 14.50 on average in Semester 2 and Semester 3",
        ],
        [[13, 13], 8, "Your goal of 8 this year is secured"],
        [[13, 13], 16, "Your goal of 16 this year is out of reach"],
        [[13, 13, [subject("Math", [[10, 90]])]], 13, "Your goal of 13 this year is out of reach"],
        [[13, 13, 16], 14, "Your goal of 14 this year is secured"],
        [[13], null, null],
    ])("after %j, %j reads: %s", (semesters, goal, text) => expect(read(semesters, goal)[0]).toBe(text));
});

test.each([
    [85, "Reaching your target of 85 in Math would lift your semester average by 11.25."],
    [99, "Going from 70.00 to 75 in Math would lift your semester average by 3.75."],
])("where to work, with a target of %d", (targetMark, text) => {
    const book = gradebook([
        [[subject("Art", [[40, 50]], {targetMark: 50}), subject("Math", [[70, 50]], {coefficient: 3, targetMark})]],
    ]);
    expect(whereToWorkText(whereToWork(forecastOf(book, DAY), 100), book.settings)).toBe(text);
});

describe("trying a mark", () => {
    test("moves the subject, the semester and the prediction", () => {
        const book = gradebook([
            [
                70,
                [
                    subject("Math", [
                        [70, 40],
                        [null, 60],
                    ]),
                    subject("Art", [[80]]),
                ],
            ],
        ]);
        const choices = marksToTry(book.years[0].semesters[1].subjects[0], DAY);

        expect(choices.map(({label}) => label)).toEqual(["Test 2"]);
        expect(
            figuresAround(withTriedMark(book, "y1s2j1", {...choices[0].values, mark: 95}), "y1s2j1", DAY),
        ).toMatchObject({mark: 85, average: 82.5, forecast: {value: 95}});
    });

    test("offers only what could be saved", () => {
        fc.assert(
            fc.property(anyGradebook, (book) => {
                for (const one of book.years.flatMap(({semesters}) => semesters).flatMap(({subjects}) => subjects)) {
                    for (const {values} of marksToTry(one, DAY)) {
                        expect(
                            figuresAround(withTriedMark(book, one.id, {...values, mark: 1}), one.id, DAY).mark,
                        ).toBeGreaterThan(0);
                    }
                }
            }),
            {numRuns: 60},
        );
    });
});

test("one mark in each subject is an early estimate, however late in the semester", () => {
    const book = gradebook([[13.04, [subject("Math", [[7]])]]], {maxMark: 20});
    expect(forecastOf(book, "2027-04-20")).toMatchObject({early: true, value: expect.closeTo(0.96)});
});

test("the year does not follow a steep trend", () => {
    const book = gradebook([[70], [[subject("Math", [[84], [86], [85]])]]]);
    const {value, outlook} = forecastOf(book, "2026-12-15");
    expect([value, yearOutlook(book, "2026-12-15").heading]).toEqual([100, expect.closeTo(outlook.value)]);
});

test("a target inside the range that is shown is not very unlikely", () => {
    const outlook = {chance: 0.08, ungraded: 0.5, value: 12.8, low: 11.7, high: 13.9};
    expect([14, 14.5].map((targetMark) => chanceText({...outlook, subject: {targetMark}}, 20))).toEqual([
        "unlikely",
        "very unlikely",
    ]);
});
