import {parse} from "csv-parse/sync";
import {meanBy} from "es-toolkit/math";
import {snap} from "../lib/common/numbers.js";
import {isBlank, readNumber} from "../lib/common/typed.js";
import {toPercent} from "../lib/grades/averages.js";
import {predict} from "../lib/prediction/trend.js";

// The interval score of an 80% range charges 2 / (1 − 0.8) for each point by which it misses.
const MISS_PENALTY = 10;

const columnKey = (heading) => heading.toLowerCase().replace(/[\s_-]/g, "");

/** One {maxMark, points} per student. An empty cell is a term without marks, and keeps its place. */
export function readHistories(csv) {
    const headerLine = csv.split(/\r\n|\r|\n/).find((line) => columnKey(line).includes("maxmark"));
    if (!headerLine) {
        throw new Error("no header line with maxMark,term1,term2,... was found. The file must be UTF-8 CSV.");
    }
    const delimiter = /[;\t|]/.exec(headerLine)?.[0] ?? ",";
    const lines = parse(csv, {
        delimiter,
        record_delimiter: ["\r\n", "\n", "\r"],
        trim: true,
        info: true,
        relax_column_count: true,
    }).filter(({record}) => !record.every(isBlank));
    const headerAt = lines.findIndex(({record}) => record.map(columnKey).includes("maxmark"));
    const columns = lines[headerAt]?.record.map(columnKey) ?? [];
    const terms = columns.filter((column) => /^term\d+$/.test(column));
    if (terms.length < 2) {
        throw new Error("the header needs maxMark and at least term1 and term2.");
    }
    return lines.slice(headerAt + 1).map(({record, info}) => {
        if (!record.slice(columns.length).every(isBlank)) {
            throw new Error(`line ${info.lines}: there are more cells than headings.`);
        }
        const cell = (column) => record[columns.indexOf(column)] ?? "";

        function read(column, min, max) {
            const value = readNumber(cell(column))?.value;
            if (!(value >= min && value <= max)) {
                throw new Error(
                    `line ${info.lines}: ${column} is "${cell(column)}", not a number from ${min} to ${max}.`,
                );
            }
            return value;
        }

        const maxMark = read("maxmark", 1, 1000);
        const points = terms
            .filter((term) => !isBlank(cell(term)))
            .map((term) => ({index: Number(term.slice(4)), average: read(term, 0, maxMark)}))
            .sort((a, b) => a.index - b.index);
        return {maxMark, points};
    });
}

function trial(earlier, {index, average}, maxMark) {
    const {value, low, high, basis} = predict(earlier, maxMark, index);
    const miss = snap(Math.max(0, low - average, average - high));
    return {
        hasTrend: basis === "trend",
        trendError: toPercent(Math.abs(value - average), maxMark),
        lastTermError: toPercent(Math.abs(earlier.at(-1).average - average), maxMark),
        coverage: miss === 0 ? 1 : 0,
        width: toPercent(high - low, maxMark),
        intervalScore: toPercent(high - low + MISS_PENALTY * miss, maxMark),
    };
}

/** From one term, the trend is "same as last term", so those two are compared from two terms on. */
export function scoreHistories(histories) {
    const trials = histories.flatMap(({maxMark, points}) =>
        points.slice(1).map((point, position) => trial(points.slice(0, position + 1), point, maxMark)),
    );
    const withTrend = trials.filter(({hasTrend}) => hasTrend);
    const mean = (list, key) => (list.length > 0 ? meanBy(list, (entry) => entry[key]) : null);
    return {
        predictions: trials.length,
        trendError: mean(withTrend, "trendError"),
        lastTermError: mean(withTrend, "lastTermError"),
        coverage: mean(trials, "coverage"),
        width: mean(trials, "width"),
        intervalScore: mean(trials, "intervalScore"),
    };
}
