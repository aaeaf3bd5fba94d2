import {formatWeekday, timeOf, toMinute} from "../common/dates.js";
import {reminderDate} from "./reminders.js";
import {findOverlap, timeSpanText, withValues} from "./sessions.js";

export const overlapWarning = (other) => `This session overlaps ${other.subjectName}, ${timeSpanText(other)}.`;

function reminderWarning(session, now) {
    if (session.status !== "planned") {
        return `No reminder will come, as this session is ${session.status}.`;
    }
    return reminderDate(session) <= now ? "No reminder will come, as its time has passed." : null;
}

/** What the student should know about saving `values` over the `stored` session, if any. None of it stops a save. */
export function sessionWarnings(values, {stored, nearby, now}) {
    const session = withValues(stored, values, now);
    const {start, status, reminderMin} = session;
    const overlap = findOverlap(session, nearby);
    const isPast = status === "planned" && start !== stored?.start && start < toMinute(now);
    return [
        isPast && `${timeOf(start)} on ${formatWeekday(start)} is in the past.`,
        overlap && overlapWarning(overlap),
        reminderMin !== null && reminderWarning(session, now),
    ].filter(Boolean);
}
