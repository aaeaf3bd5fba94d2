import {formatFigure, formatPlain} from "../common/numbers.js";
import {listOf} from "../common/text.js";
import {subjectMark} from "./averages.js";
import {percentText} from "./display.js";
import {isTyped, partsOf, shareOf, isWeighable} from "./parts.js";

const categoryOf = (subject, {categoryId}) => subject.categories.find(({id}) => id === categoryId);

/** What an assessment counts for, in its row: "20%" or "Homework · Counts ×2". */
export function weightSummary(subject, assessment) {
    if (isTyped(assessment)) {
        return `${formatPlain(assessment.weight)}%`;
    }
    const size = assessment.counts === 0 ? "Does not count" : `Counts ×${formatPlain(assessment.counts)}`;
    return [categoryOf(subject, assessment)?.name, size].filter(Boolean).join(" · ");
}

/** The share that an assessment will have, in its form. */
export function shareText(subject, assessment, maxMark) {
    if (isTyped(assessment)) {
        return `It is ${formatPlain(assessment.weight)}% of your ${subject.name} mark.`;
    }
    const {counts} = assessment;
    if (counts === 0) {
        return "It is listed, but does not count.";
    }
    const category = categoryOf(subject, assessment);
    const how = `${counts === 1 ? "like the others" : `×${formatPlain(counts)}`}${category ? ` in ${category.name}` : ""}`;
    return `It counts ${how}: for now, ${percentText(shareOf(subject, assessment, maxMark))} of your ${subject.name} mark.`;
}

/** The weight that no assessment has yet, or null. */
export function unassignedText(subject, maxMark) {
    const names = partsOf(subject, maxMark)
        .filter(({size, weight}) => size === 0 && isWeighable(weight))
        .map(({category, weight}) =>
            category ? `${category.name} (${formatPlain(weight)}%)` : `${formatPlain(weight)}% of the weight`,
        );
    return names.length > 0 && subject.assessments.length > 0 ? `No assessment yet for ${listOf(names)}.` : null;
}

/** What a save did to a subject: "Math 69.80 → 73.17". */
export function changeText(before, after, maxMark) {
    const [from, to] = [before, after].map((subject) => formatFigure(subjectMark(subject, maxMark)));
    if (from !== to) {
        return subjectMark(before, maxMark) === null
            ? `${after.name} starts at ${to}`
            : `${after.name} ${from} → ${to}`;
    }
    return subjectMark(after, maxMark) === null ? `${after.name} has no mark yet` : `${after.name} stays at ${to}`;
}
