import {groupBy} from "es-toolkit/array";
import {addDays} from "../common/dates.js";
import {snap} from "../common/numbers.js";
import {semesterAverage} from "../grades/averages.js";
import {isGraded} from "../grades/parts.js";

const RECENT_DAYS = 28;

const within = (day, first, last) => (day < first ? first : day > last ? last : day);

/** How far a semester's chart is drawn on `day`: up to that day, within the semester's dates. */
export const lastDayOf = ({startDate, endDate}, day) => within(day, startDate, endDate);

/**
 * A semester's `average` after each `day` on which `marks` came. A mark is {subject, assessment}, or a report card's
 * without an assessment. Those from outside the days that are drawn come on the nearest one, and the card's last.
 */
export function runningAverages(semester, today, maxMark) {
    const lastDay = lastDayOf(semester, today);
    const dayOf = (assessment) => within(assessment?.date ?? lastDay, semester.startDate, lastDay);
    const marks = semester.subjects.flatMap((subject) => [
        ...subject.assessments.filter(isGraded).map((assessment) => ({subject, assessment})),
        ...(subject.reported === null ? [] : [{subject}]),
    ]);
    // Marks that have not come yet are pending, so that they keep their weight.
    const asOf = (subject, day) => ({
        ...subject,
        reported: day === lastDay ? subject.reported : null,
        assessments: subject.assessments.map((one) => (dayOf(one) > day ? {...one, mark: null} : one)),
    });

    // Only a day's own subjects are worked out again.
    const soFar = new Map();
    const byDay = groupBy(marks, ({assessment}) => dayOf(assessment));
    return Object.keys(byDay)
        .sort()
        .map((day) => {
            new Set(byDay[day].map(({subject}) => subject)).forEach((one) => soFar.set(one, asOf(one, day)));
            return {day, marks: byDay[day], average: semesterAverage({subjects: [...soFar.values()]}, maxMark)};
        });
}

/** The `change` over the four weeks up to `lastDay`, or since the first of the `points` if that `isRecent`. */
export function recentChange(points, lastDay) {
    const start = addDays(lastDay, -RECENT_DAYS);
    const before = points.findLast(({day}) => day <= start);
    const [from, to] = [before ?? points[0], points.at(-1)];
    return {change: from === to ? null : snap(to.average - from.average), isRecent: !before};
}
