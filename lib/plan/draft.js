import {sum} from "es-toolkit/math";
import {
    addDays,
    clockTime,
    MINUTES_PER_DAY,
    minutesOf,
    timeOf,
    toDay,
    toMinute,
    weekdayIndex,
} from "../common/dates.js";
import {spanOn} from "./sessions.js";
import {alternate, splitSessions} from "./split.js";

const PLAN_DAYS = 28;
const FIRST_START = "16:00";
const REMINDER_MIN = 15;

const schoolDays = (hours) => [hours, hours, hours, hours, hours, 0, 0];

export const PLAN_DEFAULTS = {
    middle: {sessionMin: 25, hoursPerWeekday: schoolDays(1.5)},
    high: {sessionMin: 45, hoursPerWeekday: schoolDays(2.5)},
};

export function earliestStart(now) {
    return addDays(toDay(now), timeOf(toMinute(now)) < FIRST_START ? 0 : 1);
}

/** A new plan replaces what earlier plans still have ahead, and keeps everything else. */
export const isReplaced = (session, nowMinute) =>
    session.planId !== null && session.status === "planned" && session.start > nowMinute;

/** Back to back from 16:00, stepping over the `busy` spans. What would pass midnight is left out. */
function placeDay(day, subjects, sessionMin, busy) {
    const sessions = [];
    let from = minutesOf(FIRST_START);
    for (const subject of subjects) {
        for (const span of busy) {
            from = span.from < from + sessionMin && from < span.to ? span.to : from;
        }
        if (from + sessionMin > MINUTES_PER_DAY) {
            break;
        }
        sessions.push({
            subjectId: subject.id,
            start: `${day}T${clockTime(from)}`,
            durationMin: sessionMin,
            status: "planned",
            reminderMin: sessions.length === 0 ? REMINDER_MIN : null,
        });
        from += sessionMin;
    }
    return sessions;
}

/**
 * The preview and Apply both call this. It gives the weekly `shares`, the `sessions` of all four weeks, and how many
 * are `leftOut` because kept sessions pushed them past midnight.
 */
export function draftPlan({subjects, maxMark, hoursPerWeekday, sessionMin, startDate, stored, now}) {
    const slots = hoursPerWeekday.map((hours) => Math.floor((hours * 60) / sessionMin));
    const shares = splitSessions(subjects, sum(slots), maxMark);
    const week = alternate(shares);
    const weekdays = slots.map((count) => week.splice(0, count));
    const nowMinute = toMinute(now);
    const kept = stored.filter((session) => !isReplaced(session, nowMinute));

    const sessions = Array.from({length: PLAN_DAYS}, (_, offset) => addDays(startDate, offset)).flatMap((day) => {
        const busy = kept
            .filter(({start}) => start.startsWith(day))
            .map((session) => spanOn(day, session))
            .sort((a, b) => a.from - b.from);
        return placeDay(day, weekdays[weekdayIndex(day)], sessionMin, busy);
    });
    return {shares, sessions, leftOut: (sum(slots) * PLAN_DAYS) / 7 - sessions.length};
}

export function planProblem({hoursPerWeekday, sessionMin, startDate}, {sessions, leftOut}, now) {
    if (startDate < earliestStart(now)) {
        return `Sessions begin at ${FIRST_START}, so that start date has passed. Pick a later one.`;
    }
    if (sessions.length > 0) {
        return null;
    }
    if (leftOut > 0) {
        return "No session fits before midnight beside those that you already have.";
    }
    return sum(hoursPerWeekday) === 0
        ? "You have no study hours yet. Give at least one day some time."
        : `No day has enough time for a session of ${sessionMin} minutes.`;
}
