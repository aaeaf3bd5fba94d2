// Reads gradebooks from standard input, one JSON object per line, and prints the app's figures for each.
import {createInterface} from "node:readline";
import {figuresOf} from "./figuresOf.js";

let lineNumber = 0;
for await (const line of createInterface({input: process.stdin, crlfDelay: Infinity})) {
    lineNumber += 1;
    if (line.trim() === "") {
        continue;
    }
    try {
        console.log(JSON.stringify(figuresOf(JSON.parse(line.trim()))));
    } catch (error) {
        const [issue] = error.issues ?? [];
        console.error(`line ${lineNumber}: ${issue ? `${issue.path.join(".")} ${issue.message}` : error.message}`);
        process.exitCode = 1;
    }
}
