import {LIMITS} from "../common/limits.js";
import {formatCount} from "../common/text.js";

/** Text with more code units than this is over the limit without counting: the longest emoji has 15. */
export const MOST_CODE_UNITS = LIMITS.noteLength * 15;

export const REFUSALS = {
    length: `That text was not added. A note can have at most ${formatCount(LIMITS.noteLength)} characters.`,
    marks: "That text was not added. It has too many accents on one letter.",
};
