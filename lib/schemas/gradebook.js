import {z} from "zod";
import {LIMITS, RANGES} from "../common/limits.js";
import {roundHalfUp} from "../common/numbers.js";
import {isBlank} from "../common/typed.js";
import {isNew, destinationSubjects, lockedProblem} from "../gradebook/reportCard.js";
import {roomProblem, subjectNamed, subjectNameProblem, weightProblem} from "../gradebook/rules.js";
import {MAX_MARKS} from "../grades/scales.js";
import {dayField, markField, numberField, obeys, textField} from "./fields.js";

const nameField = textField("Name");
const yearNameField = textField("The year’s name");
const coefficientField = numberField("Coefficient", {...RANGES.coefficient, example: 1.5});

export const firstRunSchema = z.object({
    maxMark: z.literal(MAX_MARKS),
    gpaDisplay: z.enum(["percent", "four"]),
    level: z.enum(["middle", "high"]),
    yearName: yearNameField,
});

export const yearSchema = z.object({name: nameField, order: z.int()});

export const semesterSchema = z
    .object({name: nameField, order: z.int(), startDate: dayField, endDate: dayField, makeCurrent: z.boolean()})
    .refine(({startDate, endDate}) => startDate <= endDate, {
        path: ["endDate"],
        message: "The end cannot be before the start.",
    });

export function subjectSchema(siblings, subject, maxMark) {
    return z.object({
        name: nameField.superRefine(obeys((name) => subjectNameProblem(siblings, name, subject?.id))),
        coefficient: coefficientField,
        colour: z.string(),
        targetMark: markField("Target", maxMark, subject?.targetMark),
    });
}

export function assessmentSchema(subject, assessment, maxMark) {
    const weightField = numberField("Weight", {...RANGES.weight, example: 25, percent: true});
    return z.object({
        name: textField("Name", {limit: LIMITS.titleLength}),
        weight: weightField.superRefine(obeys((weight) => weightProblem(subject, weight, assessment?.id))),
        mark: markField("Mark", maxMark, assessment?.mark),
        date: dayField,
    });
}

export function whatIfSchema({min, max}) {
    return numberField("The average", {min, max, example: roundHalfUp((min + max) / 2), optional: true});
}

/** Rows without a mark are skipped unchecked. The others follow the rules of the subject and assessment forms. */
export function reportCardSchema({years, settings}) {
    const rowSchema = z.object({
        name: nameField,
        coefficient: coefficientField,
        mark: markField("Mark", settings.maxMark),
    });

    return z.any().transform((card, context) => {
        const complain = (message, ...path) => message && context.addIssue({code: "custom", message, path});

        function read(schema, value, ...path) {
            const {data, error} = schema.safeParse(value);
            error?.issues.forEach((issue) => complain(issue.message, ...path, ...issue.path));
            return data;
        }

        const {own} = destinationSubjects(years, card);
        const rows = [];
        card.rows.forEach((typed, index) => {
            const row = !isBlank(typed.mark) && read(rowSchema, typed, "rows", index);
            if (row) {
                const added = [...rows, row].filter(({name}) => !subjectNamed(own, name));
                const repeated = subjectNamed(rows, row.name) && `${row.name} is on this report card twice.`;
                const problem = repeated || lockedProblem(own, row.name) || roomProblem("subjects", own, added.length);
                complain(problem, "rows", index, "name");
                rows.push(row);
            }
        });
        complain(card.rows.every(({mark}) => isBlank(mark)) && "Type at least one final mark.", "rows", 0, "mark");
        const yearName = isNew(card.year) ? read(yearNameField, card.yearName, "yearName") : null;
        return {year: card.year, semester: card.semester, yearName, rows};
    });
}

export const ERASE_WORD = "ERASE";

export const eraseSchema = z.object({
    word: z.string().refine((word) => word.trim().toUpperCase() === ERASE_WORD, `Type ${ERASE_WORD} to confirm.`),
});
