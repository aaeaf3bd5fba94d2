import fc from "fast-check";
import {columnScale, labelSlots, markTicks} from "@/lib/charts/layout";
import {snap} from "@/lib/common/numbers";
import {forecastOf} from "@/lib/prediction/forecast";
import {roughly} from "@/lib/prediction/range";
import {predict, trendSegment} from "@/lib/prediction/trend";
import {anyGradebook} from "../support/arbitraries";

function forEveryForecast(check) {
    fc.assert(
        fc.property(anyGradebook, (book) => {
            const {maxMark} = book.settings;
            const forecast = forecastOf(book, "2027-01-06");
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

test("the prediction lies in its range unless it is early, and the range and the axis in the scale", () => {
    forEveryForecast((forecast, maxMark) => {
        const shown = roughly(forecast, maxMark);
        const ticks = markTicks([shown.low, shown.high], maxMark);
        expectAscending([
            0,
            ticks[0],
            shown.low,
            forecast.low,
            forecast.early ? forecast.low : forecast.value,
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
