import {partition} from "es-toolkit/array";
import {sum} from "es-toolkit/math";
import {addDays, dayOf, timeOf, toDay, toMinute, weekdayIndex} from "../common/dates.js";
import {FIRST_START, planDay} from "./day.js";
import {alternate, splitSessions} from "./split.js";

const PLAN_DAYS = 28;

const schoolDays = (hours) => [hours, hours, hours, hours, hours, 0, 0];

export const PLAN_DEFAULTS = {
    middle: {sessionMin: 25, hoursPerWeekday: schoolDays(1.5)},
    high: {sessionMin: 45, hoursPerWeekday: schoolDays(2.5)},
};

export function earliestStart(now) {
    return addDays(toDay(now), timeOf(toMinute(now)) < FIRST_START ? 0 : 1);
}

/** A new plan replaces what earlier plans still have ahead from its start on, and keeps everything else. */
const isReplaced = ({planId, status, start}, startDate, nowMinute) =>
    planId !== null && status === "planned" && start >= startDate && start > nowMinute;

/**
 * The preview and Apply both call this. It gives the weekly `shares`, the new `sessions` of all four weeks and the
 * `stored` ones that are `replaced`. Of the full four weeks, some are `covered` by sessions that stay, and some are
 * `leftOut` because those pushed them past midnight.
 */
export function draftPlan({subjects, maxMark, hoursPerWeekday, sessionMin, startDate, stored, now}) {
    const slots = hoursPerWeekday.map((hours) => Math.floor((hours * 60) / sessionMin));
    const shares = splitSessions(subjects, sum(slots), maxMark);
    const week = alternate(shares).map(({id}) => id);
    const weekdays = slots.map((count) => week.splice(0, count));
    const nowMinute = toMinute(now);
    const [replaced, kept] = partition(stored, (session) => isReplaced(session, startDate, nowMinute));

    const days = Array.from({length: PLAN_DAYS}, (_, offset) => {
        const day = addDays(startDate, offset);
        const weekday = weekdayIndex(day);
        return planDay(day, {
            subjectIds: weekdays[weekday],
            minutes: hoursPerWeekday[weekday] * 60,
            sessionMin,
            kept: kept.filter(({start}) => dayOf(start) === day),
        });
    });
    const sessions = days.flatMap((day) => day.sessions);
    const leftOut = sum(days.map((day) => day.leftOut));
    return {shares, sessions, replaced, leftOut, covered: (sum(slots) * PLAN_DAYS) / 7 - sessions.length - leftOut};
}

export function planProblem({hoursPerWeekday, sessionMin, startDate}, {sessions, leftOut, covered}, now) {
    if (startDate < earliestStart(now)) {
        return `Sessions begin at ${FIRST_START}, so that start date has passed. Pick a later one.`;
    }
    if (sessions.length > 0) {
        return null;
    }
    if (leftOut > 0) {
        return "No session fits before midnight beside those that you already have.";
    }
    if (covered > 0) {
        return "The sessions that you already have use up these hours. Give a day more time.";
    }
    return sum(hoursPerWeekday) === 0
        ? "You have no study hours yet. Give at least one day some time."
        : `No day has enough time for a session of ${sessionMin} minutes.`;
}
