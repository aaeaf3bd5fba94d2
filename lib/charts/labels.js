import {drawable} from "../common/text.js";

// A chart's text keeps its size, so its room is known without measuring. A line holds "Trimestre 1" or "2026–2027".
const LONGEST_LINE = 11;
const MOST_LINES = 2;
const CHARACTER_WIDTH = 5.9;
const WIDE_CHARACTER = /[A-Z@mw\u1100-\u{10ffff}]/u;

const widthOf = (line) =>
    CHARACTER_WIDTH * [...line].reduce((sum, character) => sum + (WIDE_CHARACTER.test(character) ? 1.4 : 0.85), 0);

/** Whole words on at most two short lines. What does not fit ends in "…". */
export function labelLines(text) {
    const lines = [];
    for (const word of drawable(text).split(/\s+/)) {
        const joined = `${lines.at(-1)} ${word}`;
        if (lines.length === MOST_LINES || (lines.length > 0 && joined.length <= LONGEST_LINE)) {
            lines[lines.length - 1] = joined;
        } else {
            lines.push(word);
        }
    }
    const cut = (letters) => (letters.length > LONGEST_LINE ? [...letters.slice(0, LONGEST_LINE - 1), "…"] : letters);
    return lines.map((line) => cut([...line]).join(""));
}

/** Those of the `labels` ({at, texts}) that do not collide, counted back from the last, as {at, lines}. */
export function fitLabels(labels, x) {
    const shown = [];
    let free = Infinity;
    for (const {at, texts} of [...labels].reverse()) {
        const lines = texts.filter(Boolean).flatMap(labelLines);
        const half = Math.max(...lines.map(widthOf)) / 2 + 1;
        if (x(at) + half <= free) {
            shown.unshift({at, lines});
            free = x(at) - half;
        }
    }
    return shown;
}
