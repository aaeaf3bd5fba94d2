import {range} from "es-toolkit/math";
import {formatFigure, roundDown, roundUp} from "../../lib/common/numbers.js";
import {annualAverage, semesterAverage, subjectMark} from "../../lib/grades/averages.js";
import {toFourPoint, transcriptGpa} from "../../lib/grades/fourPoint.js";
import {targetStatus} from "../../lib/grades/targets.js";
import {forecastFrom} from "../../lib/prediction/forecast.js";
import {neededAverage, termToCome} from "../../lib/prediction/goal.js";
import {readGradebook} from "./input.js";

const figure = (value = null, round) => (value === null ? null : formatFigure(value, round));
const estimate = ({value, low, high}) => ({value: figure(value), low: figure(low), high: figure(high)});
const toTerm = (semester) => ({semester, finished: semester.finished, elapsed: semester.elapsed});

/** Every figure of a gradebook, in the format that docs/grades.md describes. */
export function figuresOf(input) {
    const {maxMark, years} = readGradebook(input);
    const gpa = (average) => (average === null ? null : figure(toFourPoint(average, maxMark)));
    const averages = (average) => ({average: figure(average), gpa: gpa(average)});

    function subjectFigures(subject, term) {
        const {status, required, best} = targetStatus(subject, term, maxMark);
        return {
            mark: figure(subjectMark(subject, maxMark)),
            status,
            required: figure(required, roundUp),
            best: figure(best, roundDown),
        };
    }

    function yearFigures(year) {
        const toCome = range(Math.max(0, year.semesterCount - year.semesters.length)).map(termToCome);
        return {
            ...averages(annualAverage(year, maxMark)),
            needed: figure(neededAverage(year.goal, [...year.semesters.map(toTerm), ...toCome], maxMark), roundUp),
            semesters: year.semesters.map((semester) => ({
                ...averages(semesterAverage(semester, maxMark)),
                transcript: figure(transcriptGpa([semester], maxMark)),
                subjects: semester.subjects.map((subject) => subjectFigures(subject, toTerm(semester))),
            })),
        };
    }

    const semesters = years.flatMap((year) => year.semesters);
    const {prediction, latest} = forecastFrom(semesters.map(toTerm), maxMark);
    const outlook = latest?.outlook ?? null;
    return {
        years: years.map(yearFigures),
        transcript: figure(transcriptGpa(semesters, maxMark)),
        prediction: prediction && {
            ...estimate(prediction),
            gpa: gpa(prediction.value),
            basis: prediction.basis,
            clamped: prediction.clamped,
            early: prediction.early,
        },
        outlook: outlook && {
            ...estimate(outlook),
            subjects: outlook.subjects.map((one) => ({...estimate(one), chance: one.chance})),
        },
    };
}
