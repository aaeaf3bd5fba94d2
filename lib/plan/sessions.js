import {sumBy} from "es-toolkit/math";
import {addDays, clockTime, dayOf, minutesOf, minutesSince, timeOf, toMinute} from "../common/dates.js";

/** A session in minutes from the start of `day`. */
export function spanOn(day, {start, durationMin}) {
    const from = minutesSince(day, start);
    return {from, to: from + durationMin};
}

/** The days on which a session that overlaps one of this `day` can start. */
export const overlapDays = (day) => ({from: addDays(day, -1), until: addDays(day, 2)});

/** A skipped session overlaps nothing. */
export function findOverlap(session, others) {
    const counts = ({status}) => status !== "skipped";
    const day = dayOf(session.start);
    const own = spanOn(day, session);
    return others.find((other) => {
        const span = spanOn(day, other);
        return other.id !== session.id && [session, other].every(counts) && span.from < own.to && own.from < span.to;
    });
}

export function timeSpanText({start, durationMin}) {
    return `${timeOf(start)}–${clockTime(minutesOf(timeOf(start)) + durationMin)}`;
}

/** The session that a form's `values` make of the `stored` one, if any. Moving a skipped session plans it again. */
export function withValues(stored, values) {
    const session = {status: "planned", planId: null, moved: 0, ...stored, ...values};
    return stored?.status === "skipped" && session.start !== stored.start ? {...session, status: "planned"} : session;
}

/** A skipped session was planned too. */
export function weekMinutes(sessions) {
    const minutes = (list) => sumBy(list, ({durationMin}) => durationMin);
    return {planned: minutes(sessions), done: minutes(sessions.filter(({status}) => status === "done"))};
}

/** 16:00 on `day`, but never in the past: then today, and the next full hour once 16:00 has passed. */
export function suggestStart(day, now) {
    const nowMinute = toMinute(now);
    const usual = `${day < dayOf(nowMinute) ? dayOf(nowMinute) : day}T16:00`;
    return usual > nowMinute ? usual : `${toMinute(now.getTime() + 3600000).slice(0, -2)}00`;
}
