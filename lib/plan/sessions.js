import {sumBy} from "es-toolkit/math";
import {addDays, clockTime, dayOf, minutesOf, minutesSince, timeOf, toMinute} from "../common/dates.js";

/** A session in minutes from the start of `day`. */
export function spanOn(day, {start, durationMin}) {
    const from = minutesSince(day, start);
    return {from, to: from + durationMin};
}

/** The days on which a session that overlaps this one can start. */
export const overlapDays = ({start}) => ({from: addDays(dayOf(start), -1), until: addDays(dayOf(start), 2)});

export function findOverlap(session, others) {
    const day = dayOf(session.start);
    const own = spanOn(day, session);
    return others.find((other) => {
        const span = spanOn(day, other);
        return other.id !== session.id && span.from < own.to && own.from < span.to;
    });
}

export function timeSpanText({start, durationMin}) {
    return `${timeOf(start)}–${clockTime(minutesOf(timeOf(start)) + durationMin)}`;
}

export const overlapText = (other) => `This session overlaps ${other.subjectName}, ${timeSpanText(other)}.`;

/** A skipped session was planned too. */
export function weekMinutes(sessions) {
    const minutes = (list) => sumBy(list, ({durationMin}) => durationMin);
    return {planned: minutes(sessions), done: minutes(sessions.filter(({status}) => status === "done"))};
}

/** 16:00 on `day`, or the next full hour if that has passed today. */
export function suggestStart(day, now) {
    const usual = `${day}T16:00`;
    const nowMinute = toMinute(now);
    const hasPassed = day === dayOf(nowMinute) && usual <= nowMinute;
    return hasPassed ? `${toMinute(now.getTime() + 3600000).slice(0, -2)}00` : usual;
}
