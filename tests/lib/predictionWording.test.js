import {formatFigure} from "@/lib/common/numbers";
import {lastTimeText} from "@/lib/prediction/explanation";
import {forecastOf} from "@/lib/prediction/forecast";
import {whatIfScope, whatIfTrend} from "@/lib/prediction/whatIf";
import * as wording from "@/lib/prediction/wording";
import {gradebook, subject} from "../support/school";

function forecastFor(years, more) {
    const book = gradebook(years, more);
    return [forecastOf(book, "2027-01-06"), book.settings];
}

test("the worked example of the trend in docs/prediction.md", () => {
    const [forecast, settings] = forecastFor([[70, 75, 80]]);

    expect([forecast.value, forecast.level, forecast.low, forecast.high].map((value) => formatFigure(value))).toEqual([
        "85.00",
        "77.20",
        "68.69",
        "85.71",
    ]);
    expect(wording.rangeText(forecast, settings)).toBe("68 to 86");
    expect(wording.rangeText(forecast, {...settings, gpaDisplay: "four"})).toBe("1.80 to 3.60");
    expect(lastTimeText(forecast, settings)).toBe("For Semester 3, the trend would have said 80.00. You got 80.00.");
});

test("the range rounds outwards to half marks on the 20 scale", () => {
    expect(wording.rangeText(...forecastFor([[14, 15, 16]], {maxMark: 20}))).toBe("13.5 to 17.5");
});

test.each([
    [[[70, 75]], 100, "Rising by 5.00 a semester"],
    [[[75, 74.5]], 100, "Falling by 0.50 a semester"],
    [[[75, 75.49]], 100, "Steady"],
    [[[14, 14.1]], 20, "Rising by 0.10 out of 20 a semester"],
    [[[14, 14.09]], 20, "Steady"],
    [[[82]], 100, "This is based on one semester"],
    [
        [
            [60, 62, 90],
            [85, 80, 75],
        ],
        100,
        "Rising by 3.54 a semester overall, but down 15.00 since Semester 3 of 2025–26",
    ],
    [[[91, 88.09, 88.18]], 100, "Falling by 1.41 a semester overall, but up 0.09 since Semester 2"],
    [[[80, 90, 80]], 100, "Steady overall, but down 10.00 since Semester 2"],
])("%j out of %d reads: %s", (years, maxMark, text) => {
    expect(wording.directionText(...forecastFor(years, {maxMark}))).toBe(text);
});

test.each([
    [[90, 98], "The trend points to 106.00; shown at the maximum, 100.00"],
    [[30, 10], "The trend points to -10.00; shown at the minimum, 0.00"],
    [[90, 95.001], "The trend leaves the scale by less than 0.01; shown at the maximum, 100.00"],
    [[90.2, 95.1], null],
])("the clamp of %j reads: %s", (semesters, text) => {
    expect(wording.clampText(forecastFor([semesters])[0])).toBe(text);
});

describe("an early estimate", () => {
    const withMarks = (...subjects) => forecastFor([[80, 82, subjects]]);

    test("keeps the figure, gives no direction, and names the semester of each figure", () => {
        const [forecast, settings] = withMarks(subject("Math", [[50, 5]]));

        expect(
            [wording.predictionText, wording.directionText, wording.outlookText, lastTimeText].map((text) =>
                text(forecast, settings),
            ),
        ).toEqual([
            "Early estimate for next semester: 40.67",
            "About 5% of Semester 3 is graded: too soon for a trend",
            "Semester 3 is heading for about 66, likely 55 to 78",
            "For Semester 3, the trend would have said 84.00. So far you have 50.00.",
        ]);
        expect(forecast.low).toBeGreaterThan(forecast.value);
    });

    test("ends at exactly half, with subjects counted by coefficient", () => {
        expect(withMarks(subject("Math", [[50, 50]]))[0].early).toBe(false);
        const [forecast] = withMarks(subject("Art", [[50, 100]]), subject("Math", [], {coefficient: 3}));
        expect(forecast).toMatchObject({early: true, outlook: {gradedShare: 0.25}});
    });

    test("needs an earlier average", () => {
        expect(forecastFor([[[subject("Math", [[50, 5]])]]])[0]).toMatchObject({
            early: false,
            outlook: {gradedShare: 0.05},
        });
    });
});

test("a semester before the current one is finished, whatever it lacks", () => {
    const [forecast] = forecastFor([[80, [subject("Math", [[70, 20]]), subject("Art")], null]]);

    expect(forecast).toMatchObject({early: false, outlook: null});
    expect(whatIfScope(forecast, 100).index).toBe(2);
});

test("an empty semester of last year is named with its year, and is not the future", () => {
    const [forecast, settings] = forecastFor([[70, 75, null], [null]]);

    expect(wording.predictionText(forecast, settings)).toBe("Where your trend stood in Semester 3 of 2025–26: 80.00");
    expect(whatIfScope(forecast, 100).index).toBe(3);
});

describe("a what-if", () => {
    test("ends the semester in progress, within what its ungraded weight allows", () => {
        const [forecast, settings] = forecastFor([[75, [subject("Math", [[70, 40]])], null]], {
            currentSemesterId: "y1s2",
        });

        expect(whatIfScope(forecast, 100)).toMatchObject({index: 1, min: 28, max: 88});
        expect(wording.whatIfText(forecast, whatIfTrend(forecast, 1, 80, 100), settings)).toBe(
            "If Semester 2 ends on 80.00, the trend for Semester 3 is 85.00.",
        );
    });

    test("sets the next semester when none is in progress", () => {
        const [forecast, settings] = forecastFor([[70, 75]]);

        expect(whatIfScope(forecast, 100)).toEqual({index: 2, min: 0, max: 100, start: 80});
        expect(wording.whatIfText(forecast, whatIfTrend(forecast, 2, 80, 100), settings)).toBe(
            "If next semester ends on 80.00, the trend for the semester after it is 85.00.",
        );
    });
});
