import {addDays, toDay, weekdayIndex} from "../common/dates.js";
import {semesterIndex} from "../gradebook/lookup.js";
import {habitsOf, PLAN_DAYS} from "./draft.js";
import {stillOn} from "./sessions.js";

/** Whether the last plan's dates hold no further study day. A plan that was stopped early has not run out before then. */
function isOver(plans, today) {
    const {hoursPerWeekday} = habitsOf(plans);
    const days = Array.from({length: 7}, (_, back) => addDays(plans.at(-1).startDate, PLAN_DAYS - 1 - back));
    return !days.some((day) => day > today && hoursPerWeekday[weekdayIndex(day)] > 0);
}

/**
 * The session that is under way or `next`, and what is `wrong` with the plan, if anything: it has "run-out", or all that
 * it has left is from the "last-semester" or an "earlier-semester". No earlier semester's plan offers the next session.
 */
export function planStatus({book: {years, settings}, plans, sessions}, now) {
    const ahead = stillOn(sessions, now);
    const planIds = new Set(ahead.map(({planId}) => planId));
    const running = plans.filter(({id}) => planIds.has(id));
    if (running.length === 0) {
        return {next: ahead[0], wrong: plans.length > 0 && isOver(plans, toDay(now)) ? "run-out" : null};
    }
    const current = semesterIndex(years, settings.currentSemesterId);
    const behind = new Map(running.map(({id, semesterId}) => [id, current - semesterIndex(years, semesterId)]));
    const least = Math.min(...behind.values());
    return {
        next: ahead.find(({planId}) => planId === null || behind.get(planId) <= 0),
        wrong: least > 0 ? (least === 1 ? "last-semester" : "earlier-semester") : null,
    };
}
