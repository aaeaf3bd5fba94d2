import {minBy} from "es-toolkit/array";
import {sumBy} from "es-toolkit/math";
import {clockTime, MINUTES_PER_DAY, minutesOf} from "../common/dates.js";
import {spanOn} from "./sessions.js";

export const FIRST_START = "16:00";
const FIRST_MINUTE = minutesOf(FIRST_START);
const REMINDER_MIN = 15;

/** The `room` subjects still to book. A session that stays stands in for its subject's nearest turn of the day. */
function subjectsLeft(subjectIds, room, sessionMin, spans) {
    let turns = subjectIds.map((subjectId, place) => ({subjectId, from: FIRST_MINUTE + place * sessionMin}));
    for (const span of spans) {
        const own = turns.length > room ? turns.filter(({subjectId}) => subjectId === span.subjectId) : [];
        const taken = minBy(own, ({from}) => Math.abs(from - span.from));
        turns = turns.filter((turn) => turn !== taken);
    }
    return turns.slice(0, room).map(({subjectId}) => subjectId);
}

/** A skipped session overlaps nothing, but the plan that made it does not book its very slot a second time. */
function isInTheWay(span, from, to) {
    return span.status === "skipped"
        ? span.planId !== null && span.from === from && span.to === to
        : span.from < to && from < span.to;
}

/**
 * One day's new `sessions`, back to back from 16:00, in the `minutes` that the `kept` sessions leave. Those that would
 * pass midnight are counted as `leftOut`.
 */
export function planDay(day, {subjectIds, minutes, sessionMin, kept}) {
    const spans = kept.map((session) => ({...session, ...spanOn(day, session)})).sort((a, b) => a.from - b.from);
    const room = Math.max(0, Math.floor((minutes - sumBy(kept, ({durationMin}) => durationMin)) / sessionMin));
    const followsDone = (from) => spans.some(({planId, status, to}) => planId && status === "done" && to === from);

    const sessions = [];
    let from = FIRST_MINUTE;
    for (const subjectId of subjectsLeft(subjectIds, room, sessionMin, spans)) {
        for (const span of spans) {
            from = isInTheWay(span, from, from + sessionMin) ? span.to : from;
        }
        if (from + sessionMin > MINUTES_PER_DAY) {
            break;
        }
        sessions.push({
            subjectId,
            start: `${day}T${clockTime(from)}`,
            durationMin: sessionMin,
            status: "planned",
            moved: 0,
            reminderMin: sessions.length === 0 && !followsDone(from) ? REMINDER_MIN : null,
        });
        from += sessionMin;
    }
    return {sessions, leftOut: room - sessions.length};
}
