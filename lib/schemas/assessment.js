import {z} from "zod";
import {LIMITS, RANGES} from "../common/limits.js";
import {placeAssessment} from "../gradebook/assessmentEdits.js";
import {draftIds} from "../gradebook/edits.js";
import {roomProblem} from "../gradebook/rules.js";
import {dayField, numberField, textField} from "./fields.js";
import {markSchema} from "./mark.js";
import {dependentFields} from "./reading.js";
import {categorySchema} from "./subject.js";

/** The choice of a category that does not exist yet. */
export const NEW_CATEGORY = "new";

const weightField = numberField("Weight", {...RANGES.weight, example: 25, percent: true, optional: true});

/** Takes "2", "×2" and "2x" alike. */
function countsField(stored) {
    const number = numberField("“Counts”", {...RANGES.counts, example: 2, optional: true, stored});
    return z
        .string()
        .transform((text) => text.trim().replace(/^[x×*](?=.)|(?<=.)[x×]$/i, ""))
        .pipe(number)
        .transform((counts) => counts ?? 1);
}

function sharingSchema(subject, stored) {
    return dependentFields(({counts, categoryId, newCategory, shareWeights}, {read}) => ({
        counts: read(countsField(stored?.counts), counts, "counts"),
        shareWeights,
        ...(categoryId === NEW_CATEGORY
            ? {newCategory: read(categorySchema(subject.categories), newCategory, "newCategory")}
            : {categoryId}),
    }));
}

/** The fields that say what an assessment counts for. Nothing that a typed weight hides is read. */
export function weightingSchema(subject, stored) {
    return dependentFields((typed, {read}) => {
        const weight = read(weightField, typed.weight, "weight");
        return weight === null ? {weight, ...read(sharingSchema(subject, stored), typed)} : {weight};
    });
}

/** The subject and the assessment as a `weighting` would leave them, and its `problem` with the `field` to show it at. */
export function tryWeighting(subject, stored, weighting) {
    const noRoom =
        (weighting.newCategory && roomProblem("categories", subject.categories)) ||
        (!stored && roomProblem("assessments", subject.assessments));
    if (noRoom) {
        return {problem: noRoom, field: "weight"};
    }

    const placed = placeAssessment(subject, {...weighting, id: stored?.id, mark: null}, draftIds());
    if (placed.problem && weighting.weight === null && !weighting.newCategory && subject.categories.length > 0) {
        return {problem: "Choose its category.", field: "categoryId"};
    }
    return {...placed, field: weighting.newCategory ? "newCategory.weight" : "weight"};
}

export function assessmentSchema(subject, stored, maxMark) {
    return dependentFields((typed, {read, complain}) => {
        const mark = read(markSchema(maxMark, stored), typed);
        const name = read(textField("Name", {limit: LIMITS.titleLength}), typed.name, "name");
        const weighting = read(weightingSchema(subject, stored), typed);
        const {problem, field = ""} = weighting ? tryWeighting(subject, stored, weighting) : {};
        complain(problem, ...field.split("."));
        return {...mark, name, ...weighting, date: read(dayField, typed.date, "date")};
    });
}
