import {clamp} from "es-toolkit/math";
import {roundDown, roundUp} from "../common/numbers.js";
import {SCALES} from "../grades/scales.js";

const SMOOTHING = 0.6;
// A short history says little about how much a student's averages swing, so a typical swing is mixed in.
const TYPICAL_SWING = 0.07;
const TYPICAL_SWING_COUNT = 3;
// 80% of a normal distribution lies within 1.28 standard deviations of its centre.
const FOUR_IN_FIVE = 1.28;

/** Exponential smoothing: the level moves 0.6 of the way to each new average. 70, 80 → level 76, error 10. */
function exponentialSmoothing([first, ...later]) {
    let level = first;
    let squaredErrors = 0;
    for (const average of later) {
        squaredErrors += (average - level) ** 2;
        level += SMOOTHING * (average - level);
    }
    return {level, squaredErrors};
}

/** An 80% range for the next average. Real trends flatten, so it sits on the level and stretches to the headline. */
export function likelyRange(averages, headline, maxMark) {
    const {level, squaredErrors} = exponentialSmoothing(averages);
    const typicalErrors = TYPICAL_SWING_COUNT * (TYPICAL_SWING * maxMark) ** 2;
    const variance = (typicalErrors + squaredErrors) / (TYPICAL_SWING_COUNT + averages.length - 1);
    const halfWidth = FOUR_IN_FIVE * Math.sqrt(variance);
    return {
        level,
        low: clamp(level - halfWidth, 0, headline),
        high: clamp(level + halfWidth, headline, maxMark),
    };
}

/** The range as it is shown: outwards to whole marks, or to half marks on the 20 scale. */
export function roundedRange({low, high}, maxMark) {
    const step = SCALES[maxMark].roughStep;
    return {low: roundDown(low, step), high: roundUp(high, step)};
}
