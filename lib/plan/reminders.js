import dayjs from "dayjs";
import {timeOf} from "../common/dates.js";

// iOS keeps only 64 pending notifications.
const MOST_SCHEDULED = 60;

/** The nearest reminders that are still ahead. The `key` changes whenever a reminder has to be scheduled anew. */
export function nearestReminders(sessions, now) {
    return sessions
        .map((session) => ({session, date: dayjs(session.start).subtract(session.reminderMin, "minute").toDate()}))
        .filter(({date}) => date > now)
        .sort((a, b) => a.date - b.date)
        .slice(0, MOST_SCHEDULED)
        .map(({session, date}) => {
            // Android can deliver late, so the text gives the start time and no countdown.
            const body = `${session.subjectName} at ${timeOf(session.start)}`;
            const key = [session.id, date.getTime(), body].join(" ");
            return {sessionId: session.id, date, content: {title: "Study session", body, key}};
        });
}
