import fc from "fast-check";
import {columnScale, labelSlots, markTicks} from "@/lib/charts/layout";
import {formatFigure, snap} from "@/lib/common/numbers";
import {forecastOf, whatIfForecast, whatIfScope} from "@/lib/prediction/forecast";
import {roundedRange} from "@/lib/prediction/range";
import {predict, trendSegment} from "@/lib/prediction/trend";
import * as wording from "@/lib/prediction/wording";
import {anyGradebook} from "../support/arbitraries";
import {gradebook, subject} from "../support/school";

function forecastFor(years, more) {
    const {years: built, settings} = gradebook(years, more);
    return [forecastOf(built, settings.maxMark), settings];
}

function forEveryForecast(check) {
    fc.assert(
        fc.property(anyGradebook, ({years, settings: {maxMark}}) => {
            const forecast = forecastOf(years, maxMark);
            fc.pre(forecast !== null);
            check(forecast, maxMark);
        }),
    );
}

const expectAscending = (values) => expect(values.map(snap)).toEqual(values.map(snap).sort((a, b) => a - b));

test("a perfect line is continued exactly, whichever semesters are empty", () => {
    const indexes = fc.uniqueArray(fc.nat(35), {minLength: 2}).map((list) => list.sort((a, b) => a - b));
    fc.assert(
        fc.property(
            fc.integer({min: 4000, max: 6000}),
            fc.integer({min: -100, max: 100}),
            indexes,
            (start, step, graded) => {
                const at = (index) => (start + step * index) / 100;
                const {value} = predict(
                    graded.map((index) => ({index, average: at(index)})),
                    100,
                );
                expect(snap(value)).toBe(at(graded.at(-1) + 1));
            },
        ),
    );
});

test("the prediction lies in its range, and the range and the axis in the scale", () => {
    forEveryForecast((forecast, maxMark) => {
        const shown = roundedRange(forecast, maxMark);
        const ticks = markTicks([shown.low, shown.high], maxMark);
        expectAscending([
            0,
            ticks[0],
            shown.low,
            forecast.low,
            forecast.value,
            forecast.high,
            shown.high,
            ticks.at(-1),
            maxMark,
        ]);
    });
});

test("the drawn trend is the fitted line, cut where it leaves the scale", () => {
    forEveryForecast((forecast, maxMark) => {
        for (const {index, value} of trendSegment(forecast, maxMark)) {
            expectAscending([0, value, maxMark]);
            expectAscending([forecast.points[0].index, index, forecast.index]);
            expect(forecast.lineAt(index)).toBeCloseTo(value, 6);
        }
    });
});

test("labels under a chart have room, and stay inside it", () => {
    fc.assert(
        fc.property(fc.integer({min: 2, max: 38}), fc.integer({min: 172, max: 500}), (count, plotWidth) => {
            const x = columnScale(count, [58, 58 + plotWidth], 32);
            const {columns, width} = labelSlots(count, x, 56, 116);
            const gaps = columns.slice(1).map((column, place) => x(column) - x(columns[place]));
            expect(columns.at(-1)).toBe(count - 1);
            expectAscending([56, width, Math.min(116, ...gaps)]);
        }),
    );
});

test("the worked example in docs/prediction.md", () => {
    const [forecast, settings] = forecastFor([[70, 75, 80]]);
    expect([forecast.value, forecast.level, forecast.low, forecast.high].map((value) => formatFigure(value))).toEqual([
        "85.00",
        "77.20",
        "68.69",
        "85.71",
    ]);
    expect(wording.rangeText(forecast, settings)).toBe("68 to 86");
    expect(wording.rangeText(forecast, {...settings, gpaDisplay: "four"})).toBe("1.80 to 3.60 (68 to 86)");
    expect(wording.lastTimeText(forecast, settings)).toBe(
        "For Semester 3, the trend would have said 80.00. You got 80.00.",
    );
});

test("the range rounds outwards to half marks on the 20 scale", () => {
    expect(wording.rangeText(...forecastFor([[14, 15, 16]], {maxMark: 20}))).toBe("13.5 to 17.5 out of 20");
});

test.each([
    [[70, 75], 100, "Your average is rising by 5.00 points per semester."],
    [[75, 74.5], 100, "Your average is falling by 0.50 points per semester."],
    [[75, 75.49], 100, "Your average is steady: it moves by less than 0.5 points per semester."],
    [[14, 14.1], 20, "Your average is rising by 0.10 points out of 20 per semester."],
    [[14, 14.09], 20, "Your average is steady: it moves by less than 0.1 points per semester."],
    [[82], 100, "This is based on one semester. A second one shows a trend."],
])("%j out of %d reads: %s", (semesters, maxMark, text) => {
    expect(wording.summaryText(...forecastFor([semesters], {maxMark}))).toBe(text);
});

test.each([
    [[90, 98], "The trend points to 106.00; shown at the maximum, 100.00."],
    [[30, 10], "The trend points to -10.00; shown at the minimum, 0.00."],
    [[90, 95.001], "The trend leaves the scale by less than 0.01; shown at the maximum, 100.00."],
    [[90.2, 95.1], null],
])("the clamp of %j reads: %s", (semesters, text) => {
    expect(wording.clampText(forecastFor([semesters])[0])).toBe(text);
});

describe("an early estimate", () => {
    const withMarks = (...subjects) => forecastFor([[80, 82, subjects]]);

    test("keeps the figure, gives no direction, and names the earlier trend", () => {
        const [forecast, settings] = withMarks(subject("Math", [[50, 5]]));
        expect(formatFigure(forecast.value)).toBe("40.67");
        expect(wording.summaryText(forecast, settings)).toMatch(/^Too soon to tell.*point to 84\.00\.$/);
        expect(wording.progressText(forecast)).toBe("Semester 3 is still in progress: 5% of its weight is graded.");
    });

    test("ends at exactly half, with subjects counted by coefficient", () => {
        expect(withMarks(subject("Math", [[50, 50]]))[0].early).toBe(false);
        const [forecast] = withMarks(subject("Art", [[50, 100]]), subject("Math", [], {coefficient: 3}));
        expect(forecast).toMatchObject({early: true, gradedPercent: 25});
    });

    test("needs an earlier average", () => {
        expect(forecastFor([[[subject("Math", [[50, 5]])]]])[0]).toMatchObject({early: false, inProgress: true});
    });
});

describe("a what-if", () => {
    test("ends the semester in progress, within what its ungraded weight allows", () => {
        const [forecast, settings] = forecastFor([[75, [subject("Math", [[70, 40]])], null]]);
        expect(whatIfScope(forecast, 100)).toEqual({index: 1, min: 28, max: 88, start: 70});
        expect(wording.whatIfText(whatIfForecast(forecast, 1, 80, 100), settings)).toBe(
            "If Semester 2 ends on 80.00, the trend for Semester 3 is 85.00.",
        );
    });

    test("sets the next semester when none is in progress", () => {
        const [forecast, settings] = forecastFor([[70, 75]]);
        expect(whatIfScope(forecast, 100)).toEqual({index: 2, min: 0, max: 100, start: 80});
        expect(wording.whatIfText(whatIfForecast(forecast, 2, 80, 100), settings)).toBe(
            "If next semester ends on 80.00, the trend for the one after is 85.00.",
        );
    });
});
