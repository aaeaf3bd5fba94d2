import {formatFigure, formatPlain, NO_FIGURE, roundHalfUp, snap} from "../common/numbers.js";
import {toFourPoint} from "./fourPoint.js";
import {scoreOf} from "./parts.js";
import {SCALES, toPercent} from "./scales.js";

export const BARELY = "by less than 0.01";

/** A subject's mark, which always stays on the student's scale. */
export const markDisplay = (mark) => ({main: formatFigure(mark)});

/** A mark as it was handed back. One with its own total has the student's scale `beside` it. */
export function assessmentDisplay(assessment, maxMark) {
    const {mark, outOf} = assessment;
    if (outOf === null) {
        return markDisplay(mark);
    }
    const beside = `${formatFigure(scoreOf(assessment, maxMark))} / ${maxMark}`;
    return {main: formatPlain(mark), unit: ` / ${formatPlain(outOf)}`, beside};
}

/** An average as its `main` figure, with a `unit` after it and a second reading `beside` it where there is one. */
export function averageDisplay(average, {maxMark, gpaDisplay}, format = formatFigure) {
    if (average === null) {
        return {main: NO_FIGURE};
    }
    const figure = format(average);
    const {unit} = SCALES[maxMark];
    if (gpaDisplay === "four") {
        return {main: formatFigure(toFourPoint(average, maxMark)), beside: figure + (unit || "%")};
    }
    return unit ? {main: figure, unit, beside: `${format(toPercent(average, maxMark))}%`} : {main: figure};
}

/** An average inside a sentence: "82.00", "16.40 / 20" or "3.20 (82.00%)". */
export function averageText(average, settings) {
    const {main, unit = "", beside} = averageDisplay(average, settings);
    const text = settings.gpaDisplay === "four" && beside ? `${main} (${beside})` : main + unit;
    // A line never breaks inside a figure.
    return text.replace(" / ", "\u00a0/\u00a0");
}

/** "33.3%", and never "0%" for something that counts. */
export const percentText = (share) => (share < 0.05 ? "under 0.1%" : `${formatPlain(roundHalfUp(share, 0.1))}%`);

export const roundsUpTo = (mark, threshold) => snap(mark) < threshold && roundHalfUp(mark) >= roundHalfUp(threshold);

/** Explains a figure that reads 60.00 but has the band, and the 4.0 value, of 59.996. */
export function nearMissNote(mark, maxMark) {
    const floor = mark !== null && SCALES[maxMark].bandFloors.find((threshold) => roundsUpTo(mark, threshold));
    return floor ? `Under ${floor} ${BARELY}` : null;
}
