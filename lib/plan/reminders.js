import dayjs from "dayjs";
import {timeOf} from "../common/dates.js";
import {stillOn} from "./sessions.js";

// iOS keeps only 64 pending notifications.
const MOST_SCHEDULED = 60;

export const reminderDate = ({start, reminderMin}) => dayjs(start).subtract(reminderMin, "minute").toDate();

/** A session's `id` is its notification's too. The `key` changes whenever the reminder has to be scheduled anew. */
function reminderOf(session) {
    const date = reminderDate(session);
    // Android can deliver late, so the text gives the start time and no countdown.
    const body = `${session.subjectName} at ${timeOf(session.start)}`;
    return {id: session.id, date, title: "Study session", body, key: `${date.getTime()} ${body}`};
}

export const sessionsToRemind = (sessions, now) =>
    stillOn(sessions, now).filter(({reminderMin}) => reminderMin !== null);

/** The nearest reminders that are still `ahead`, and those that are `overdue`. */
export function remindersFor(sessions, now) {
    const all = sessions.map(reminderOf).sort((a, b) => a.date - b.date);
    return {
        ahead: all.filter(({date}) => date > now).slice(0, MOST_SCHEDULED),
        overdue: all.filter(({date}) => date <= now),
    };
}

/** What a row says of its session's reminder, if anything. The `permission` is null until it is known. */
export function reminderText(session, permission, now) {
    if (session.reminderMin === null || session.status !== "planned" || !permission || dayjs(session.start) <= now) {
        return null;
    }
    const willCome = permission === "granted" && reminderDate(session) > now;
    return willCome ? `reminder ${session.reminderMin} min before` : "no reminder will come";
}
