// Forecasts real marks from those before them, with the app's own functions, and scores the forecasts.
import {readFileSync} from "node:fs";
import {basename} from "node:path";
import {readHistories, reportHistories} from "./finishedTerms.js";
import {isMarkByMark, readStudents, reportStudents} from "./markByMark.js";
import {readTable} from "./table.js";

const files = process.argv.slice(2);
if (files.length === 0) {
    console.error("Usage: npm run backtest -- FILE...");
    console.error(
        "Each file is a CSV with the columns maxMark,term1,term2,... or student,term,subject,weight,mark,maxMark",
    );
    process.exit(1);
}

const sets = files.map((file) => {
    try {
        const table = readTable(new TextDecoder().decode(readFileSync(file)));
        const [read, report] = isMarkByMark(table) ? [readStudents, reportStudents] : [readHistories, reportHistories];
        return {name: basename(file), students: read(table), report};
    } catch (error) {
        console.error(`${file}: ${error.message}`);
        process.exit(1);
    }
});
const histories = sets.filter(({report}) => report === reportHistories);
if (histories.length > 1) {
    sets.push({
        name: "All files of finished terms",
        students: histories.flatMap(({students}) => students),
        report: reportHistories,
    });
}

console.log("Errors, width and interval score are in percent of the scale.");
for (const {name, students, report} of sets) {
    console.log([`\n${name}: ${students.length} students`, ...report(students)].join("\n  "));
}
