import {FULL_WEIGHT} from "../common/limits.js";
import {roundDown, roundUp, snap} from "../common/numbers.js";
import {timeline} from "../gradebook/lookup.js";
import {gradedWork, semesterAverage, weightedMean} from "../grades/averages.js";
import {finalMarkWith, pendingWeight} from "../grades/targets.js";
import {predict} from "./trend.js";

const EARLY_BELOW = FULL_WEIGHT / 2;

/** The mean over all of a semester's subjects, graded or not, by coefficient. */
const meanOverSubjects = ({subjects}, valueOf) =>
    weightedMean(subjects, valueOf, (subject) => subject.coefficient).mean;

/**
 * The prediction for a gradebook, or null with no marks. It adds to `predict`:
 * `places`, every semester by index; `inProgress` and `gradedPercent`, of the latest graded one; `early`; and
 * `withoutLatest`, what the semesters before the latest predicted for it.
 */
export function forecastOf(years, maxMark) {
    const places = timeline(years);
    const points = places
        .map(({semester}, index) => ({index, average: semesterAverage(semester)}))
        .filter(({average}) => average !== null);
    if (points.length === 0) {
        return null;
    }
    const latest = points.at(-1);
    const {semester} = places[latest.index];
    const gradedPercent = snap(meanOverSubjects(semester, (subject) => gradedWork(subject).weight));
    const withoutLatest = points.length > 1 ? predict(points.slice(0, -1), maxMark, latest.index) : null;
    return {
        ...predict(points, maxMark),
        places,
        inProgress: semester.subjects.some((subject) => pendingWeight(subject) > 0),
        gradedPercent,
        early: withoutLatest !== null && gradedPercent < EARLY_BELOW,
        withoutLatest,
    };
}

export const needsHistory = (forecast) => forecast?.basis !== "trend";

/** The semester that a what-if sets, the averages that it can still end on, and where the control starts. */
export function whatIfScope(forecast, maxMark) {
    if (!forecast.inProgress) {
        return {index: forecast.index, min: 0, max: maxMark, start: forecast.value};
    }
    const {index, average} = forecast.points.at(-1);
    const endingWith = (mark) =>
        meanOverSubjects(forecast.places[index].semester, (subject) => finalMarkWith(subject, mark));
    const max = roundDown(endingWith(maxMark));
    return {index, min: Math.min(roundUp(endingWith(0)), max), max, start: average};
}

/** The forecast if the semester at `index` had ended on `average`. */
export function whatIfForecast(forecast, index, average, maxMark) {
    const supposed = {index, average};
    const points = [...forecast.points.filter((point) => point.index < index), supposed];
    return {...predict(points, maxMark), places: forecast.places, supposed};
}
