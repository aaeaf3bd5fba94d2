import {RANGES} from "../common/limits.js";
import {formatPlain, roundShort} from "../common/numbers.js";
import {isBlank} from "../common/typed.js";
import {markField, numberField, obeys} from "./fields.js";
import {dependentFields} from "./reading.js";

const BEFORE_TOTAL = /[/／⁄]|out of/i;

/** Whether a typed mark brings its own total, as "17/20" does. */
export const namesTotal = (text) => BEFORE_TOTAL.test(text);

const totalField = (optional) => numberField("The total", {...RANGES.outOf, example: 20, optional});

/**
 * A `mark` and what it is `outOf`, from two fields or from "17/20" in the first. A mark out of the student's own scale
 * has no total, unless the `stored` one had.
 */
export function markSchema(maxMark, stored = {}) {
    const usual = stored.outOf ?? maxMark;
    return dependentFields(({mark: text, outOf: totalText = ""}, {read, complain}) => {
        const [numerator, denominator, more] = text.split(BEFORE_TOTAL, 3);
        const isFraction = denominator !== undefined;
        if (isFraction && (more !== undefined || isBlank(numerator) || isBlank(denominator))) {
            return complain("Type the mark and its total like 17/20.", "mark");
        }
        const inField = read(totalField(true), totalText, "outOf");
        const total = isFraction ? read(totalField(false), denominator, "mark") : inField === null ? maxMark : inField;
        if (total === undefined) {
            return undefined;
        }
        if (isFraction && inField && ![usual, total].includes(inField)) {
            complain(`The mark is out of ${formatPlain(total)}, but “Out of” says ${formatPlain(inField)}.`, "mark");
        }
        const mark = read(markField("Mark", total, stored.mark), numerator, "mark");
        return {mark, outOf: total === maxMark && total !== stored.outOf ? null : total};
    });
}

const HIGHEST_GPA = 4;

/** Beside 4.0 figures, a target or final mark of 3.5 is more likely a GPA than 3.5 out of 100. */
export function gpaMixUpProblem(value, {maxMark, gpaDisplay}) {
    return gpaDisplay === "four" && value > 0 && value <= HIGHEST_GPA
        ? `${formatPlain(value)} looks like a GPA. Type it out of ${maxMark}, like ${0.85 * maxMark}.`
        : null;
}

/** A target. The form shows a `stored` one rounded, and left like that it stays as it is stored. */
export function aimField(label, settings, stored) {
    const shown = roundShort(stored);
    return markField(label, settings.maxMark)
        .superRefine(obeys((value) => value !== shown && gpaMixUpProblem(value, settings)))
        .transform((value) => (value === shown ? stored : value));
}
