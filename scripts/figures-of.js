import {z} from "zod";
import {FULL_WEIGHT} from "../lib/common/limits.js";
import {formatFigure, roundDown, roundUp} from "../lib/common/numbers.js";
import {annualAverage, assignedWeight, semesterAverage, subjectMark, toFourPoint} from "../lib/grades/averages.js";
import {MAX_MARKS} from "../lib/grades/scales.js";
import {targetOutlook} from "../lib/grades/targets.js";
import {forecastOf} from "../lib/prediction/forecast.js";

function yearsSchema(maxMark) {
    const mark = z.number().min(0).max(maxMark).nullable();
    const assessments = z
        .array(z.object({mark, weight: z.number().positive()}))
        .refine((list) => assignedWeight(list) <= FULL_WEIGHT, `Weights total more than ${FULL_WEIGHT}`);
    const subject = z
        .object({coefficient: z.number().positive(), target: mark.default(null), assessments})
        .transform(({target, ...rest}) => ({...rest, targetMark: target}));
    return z.object({years: z.array(z.object({semesters: z.array(z.object({subjects: z.array(subject)}))}))});
}

const SCALE_SCHEMA = z.object({maxMark: z.literal(MAX_MARKS)});
const SCHEMAS = new Map(MAX_MARKS.map((maxMark) => [maxMark, yearsSchema(maxMark)]));

const figure = (value = null, round) => (value === null ? null : formatFigure(value, round));

/** Every figure of a gradebook, in the format that docs/grades.md describes. */
export function figuresOf(gradebook) {
    const {maxMark} = SCALE_SCHEMA.parse(gradebook);
    const {years} = SCHEMAS.get(maxMark).parse(gradebook);
    const gpa = (average) => (average === null ? null : figure(toFourPoint(average, maxMark)));
    const averages = (average) => ({average: figure(average), gpa: gpa(average)});

    function subjectFigures(subject) {
        const {status, required, best} = targetOutlook(subject, maxMark);
        const mark = figure(subjectMark(subject));
        return {mark, status, required: figure(required, roundUp), best: figure(best, roundDown)};
    }

    const forecast = forecastOf(years, maxMark);
    return {
        years: years.map((year) => ({
            ...averages(annualAverage(year)),
            semesters: year.semesters.map((semester) => ({
                ...averages(semesterAverage(semester)),
                subjects: semester.subjects.map(subjectFigures),
            })),
        })),
        prediction: forecast && {
            value: figure(forecast.value),
            gpa: gpa(forecast.value),
            basis: forecast.basis,
            clamped: forecast.clamped,
            low: figure(forecast.low),
            high: figure(forecast.high),
        },
    };
}
