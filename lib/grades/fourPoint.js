import {snap} from "../common/numbers.js";
import {meanByCoefficient, subjectMark} from "./averages.js";
import {toPercent} from "./scales.js";

/** 0 below 60%, then 1.0 rising by 0.1 a percent to 4.0 at 90%: 82% → 3.2. */
export function toFourPoint(average, maxMark) {
    const percent = snap(toPercent(average, maxMark));
    return percent < 60 ? 0 : Math.min(4, 1 + (percent - 60) / 10);
}

// prettier-ignore
const POINTS_FROM = [
    [93, 4], [90, 3.7], [87, 3.3], [83, 3], [80, 2.7], [77, 2.3], [73, 2], [70, 1.7], [67, 1.3], [63, 1], [60, 0.7], [0, 0],
];

/** Each subject becomes points first, and those are averaged by coefficient: 98 and 81 → 4.0 and 2.7 → 3.35. */
export function transcriptGpa(semesters, maxMark) {
    function pointsOf(subject) {
        const mark = subjectMark(subject, maxMark);
        return mark === null ? null : POINTS_FROM.find(([floor]) => snap(toPercent(mark, maxMark)) >= floor)[1];
    }

    return meanByCoefficient(
        semesters.flatMap(({subjects}) => subjects),
        pointsOf,
    ).mean;
}
