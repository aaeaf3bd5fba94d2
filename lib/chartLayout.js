import {clamp, range} from "es-toolkit/math";
import {roundDown, roundUp} from "./numbers.js";

const MOST_STEPS = 5;
const TICK_STEPS = {100: [5, 10, 20], 20: [1, 2, 4]};
// A narrower axis would make a small change look like a cliff.
const LEAST_SPAN = 0.2;

/** Round ticks that take in all `values` and never leave the scale. */
export function markTicks(values, maxMark) {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const span = Math.max(max - min, LEAST_SPAN * maxMark);
    const low = clamp((min + max - span) / 2, 0, maxMark - span);
    return TICK_STEPS[maxMark]
        .map((step) => range(roundDown(low, step), roundUp(low + span, step) + step, step))
        .find((ticks) => ticks.length <= MOST_STEPS + 1);
}

/** Maps `from` onto `to` in a straight line. A domain of one value maps to the middle. */
export function linearScale([fromStart, fromEnd], [toStart, toEnd]) {
    return (value) =>
        toStart + (fromEnd === fromStart ? 0.5 : (value - fromStart) / (fromEnd - fromStart)) * (toEnd - toStart);
}

/**
 * Which of `count` evenly spaced columns get a label, and the `width` that each label has to itself. The last column
 * always gets one. `edge` is the room on the outside of the first and the last column.
 */
export function labelSlots(count, plotWidth, leastWidth, edge) {
    const step = plotWidth / Math.max(1, count - 1);
    const stride = clamp(Math.ceil(leastWidth / step), 1, Math.max(1, count - 1));
    return {columns: range((count - 1) % stride, count, stride), width: Math.min(stride * step, 2 * edge)};
}
