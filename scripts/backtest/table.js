import {parse} from "csv-parse/sync";
import {isBlank, readNumber} from "../../lib/common/typed.js";

const DELIMITERS = [",", ";", "\t", "|"];
const CSV = {record_delimiter: ["\r\n", "\n", "\r"], trim: true, bom: true, info: true, relax_column_count: true};

const columnKey = (heading) => heading.toLowerCase().replace(/[\s_-]/g, "");

/** The first line in which maxMark is one of several headings. Whatever stands above it is a title. */
function findHeader(lines) {
    for (const [index, line] of lines.entries()) {
        const delimiter = DELIMITERS.find((candidate) => {
            const cells = line.replaceAll('"', "").split(candidate).map(columnKey);
            return cells.includes("maxmark") && cells.some((cell) => /^term\d*$/.test(cell));
        });
        if (delimiter) {
            return {index, delimiter};
        }
    }
    throw new Error("no header line with maxMark and term columns was found. The file must be UTF-8 CSV.");
}

/** A CSV's `headings` ({key, text}) and `rows`. A row gives a column's `text(key)` or its `number(key, min, max)`. */
export function readTable(csv) {
    const lines = csv.split(/\r\n|\r|\n/);
    const {index, delimiter} = findHeader(lines);
    // Blank lines in place of the title keep the line numbers.
    const body = "\n".repeat(index) + lines.slice(index).join("\n");
    const [header, ...records] = parse(body, {...CSV, delimiter}).filter(({record}) => !record.every(isBlank));
    const keys = header.record.map((text) => columnKey(text).replace(/^term0+(?=\d)/, "term"));
    const headings = header.record.map((text, column) => ({key: keys[column], text})).filter(({key}) => key !== "");
    const repeated = headings.find(({key}) => keys.indexOf(key) !== keys.lastIndexOf(key));
    if (repeated) {
        throw new Error(`the heading "${repeated.text}" is there twice.`);
    }

    const rows = records.map(({record, info}) => {
        function fail(message) {
            throw new Error(`line ${info.lines}: ${message}`);
        }
        const text = (key) => record[keys.indexOf(key)] ?? "";
        function number(key, min, max) {
            const value = readNumber(text(key))?.value;
            return value >= min && value <= max
                ? value
                : fail(`${key} is "${text(key)}", not a number from ${min} to ${max}.`);
        }
        if (record.some((cell, column) => !keys[column] && !isBlank(cell))) {
            fail("a cell has no heading.");
        }
        return {text, number, fail};
    });
    return {headings, rows};
}
