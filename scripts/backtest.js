// Predicts each term of real mark histories from the terms before it, and scores the trend and the likely range.
import {readFileSync} from "node:fs";
import {basename} from "node:path";
import {readHistories, scoreHistories} from "./backtest-scores.js";

const files = process.argv.slice(2);
if (files.length === 0) {
    console.error("Usage: npm run backtest -- FILE...\nEach file is a CSV with the columns maxMark,term1,term2,...");
    process.exit(1);
}

const sets = files.map((file) => {
    try {
        return {name: basename(file), histories: readHistories(new TextDecoder().decode(readFileSync(file)))};
    } catch (error) {
        console.error(`${file}: ${error.message}`);
        process.exit(1);
    }
});
if (sets.length > 1) {
    sets.push({name: "All files", histories: sets.flatMap(({histories}) => histories)});
}

const show = (value, decimals = 2) => value?.toFixed(decimals) ?? "–";

console.log("Errors, width and interval score are in percent of the scale.");
for (const {name, histories} of sets) {
    const scores = scoreHistories(histories);
    console.log(`
${name}: ${histories.length} students, ${scores.predictions} predictions
  mean error from two or more terms: trend ${show(scores.trendError)}, same as last term ${show(scores.lastTermError)}
  likely range: coverage ${show(scores.coverage, 3)}, width ${show(scores.width)}, interval score ${show(scores.intervalScore)}`);
}
