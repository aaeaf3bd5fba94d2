import {isBlank} from "../../lib/common/typed.js";
import {likelyRange, stretchedTo} from "../../lib/prediction/range.js";
import {predict} from "../../lib/prediction/trend.js";
import {errorOf, judge, meanOf, rangeLine, rangeScores, show} from "./scores.js";

const isTerm = (key) => /^term\d+$/.test(key);

/** One {maxMark, points} per student. An empty cell is a term without marks, and keeps its place. */
export function readHistories({headings, rows}) {
    // Other columns are ignored, but not one that may be a term under a wrong name.
    const misspelt = headings.find(({key}) => !isTerm(key) && /\d|term/.test(key));
    if (misspelt) {
        throw new Error(`the heading "${misspelt.text}" is not known. Terms are headed term1, term2 and so on.`);
    }
    const terms = headings.map(({key}) => key).filter(isTerm);
    if (terms.length < 2) {
        throw new Error("the header needs maxMark and at least term1 and term2.");
    }
    return rows.map((row) => {
        const maxMark = row.number("maxmark", 1, 1000);
        const points = terms
            .filter((term) => !isBlank(row.text(term)))
            .map((term) => ({index: Number(term.slice(4)), average: row.number(term, 0, maxMark)}))
            .sort((a, b) => a.index - b.index);
        return {maxMark, points};
    });
}

function trial(earlier, {index, average}, maxMark) {
    const {value, basis} = predict(earlier, maxMark, index);
    const averages = earlier.map((point) => point.average);
    return {
        hasTrend: basis === "trend",
        trendError: errorOf(value, average, maxMark),
        lastTermError: errorOf(averages.at(-1), average, maxMark),
        ...judge(stretchedTo(likelyRange(averages, maxMark), value), average, maxMark),
    };
}

/** From one term, the trend is "same as last term", so those two are compared from two terms on. */
export function scoreHistories(histories) {
    const trials = histories.flatMap(({maxMark, points}) =>
        points.slice(1).map((point, position) => trial(points.slice(0, position + 1), point, maxMark)),
    );
    const withTrend = trials.filter(({hasTrend}) => hasTrend);
    return {
        trendError: meanOf(withTrend, "trendError"),
        lastTermError: meanOf(withTrend, "lastTermError"),
        ...rangeScores(trials),
    };
}

export function reportHistories(histories) {
    const scores = scoreHistories(histories);
    return [
        `mean error from two or more terms: trend ${show(scores.trendError)}, same as last term ${show(scores.lastTermError)}`,
        `likely range: ${rangeLine(scores)}`,
    ];
}
