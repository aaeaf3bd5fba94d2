import {memoize} from "es-toolkit/function";
import {clamp} from "es-toolkit/math";
import {memoizeByIdentity} from "../common/memoize.js";
import {semesterAverage} from "../grades/averages.js";
import {outlookOf} from "./outlook.js";
import {likelyRange, stretchedTo} from "./range.js";
import {termsOf} from "./terms.js";
import {predict} from "./trend.js";

const EARLY_BELOW = 0.5;

/**
 * The prediction from all `terms`, or null with no marks. It adds to `predict`: the `outlook` of the last graded
 * semester while that is in progress, whether it is an `early` estimate, its likely range from `low` to `high`, and
 * the average to expect of the semesters `ahead`.
 */
export function forecastFrom(terms, maxMark) {
    const points = terms
        .map(({semester}, index) => ({index, average: semesterAverage(semester, maxMark)}))
        .filter(({average}) => average !== null);
    if (points.length === 0) {
        return null;
    }

    const trend = predict(points, maxMark);
    const [earlier, latest] = [points.slice(0, -1), points.at(-1)];
    const outlook = outlookOf(
        terms[latest.index],
        earlier.map(({index}) => terms[index].semester),
        maxMark,
    );
    const early = outlook !== null && earlier.length > 0 && outlook.gradedShare < EARLY_BELOW;
    const range = likelyRange(
        [...earlier.map(({average}) => average), outlook?.value ?? latest.average],
        maxMark,
        outlook?.deviation,
    );
    // Marks rarely follow the line, so it is believed only as far as it is likely.
    const ahead = outlook?.value ?? clamp(trend.value, range.low, range.high);
    return {...trend, ...(early ? range : stretchedTo(range, trend.value)), terms, outlook, early, ahead};
}

const byDay = memoizeByIdentity((book) => memoize((day) => forecastFrom(termsOf(book, day), book.settings.maxMark)));

/** The forecast of a gradebook on `day`. Every screen shares one. */
export const forecastOf = (book, day) => byDay(book)(day);

export const needsHistory = (forecast) => forecast?.basis !== "trend";

export const subjectOutlookIn = (forecast, subject) =>
    forecast?.outlook?.subjects.find((one) => one.subject.id === subject.id);
