import {partition} from "es-toolkit/array";
import {addDays, dayOf} from "../lib/common/dates.js";
import {RANGES} from "../lib/common/limits.js";
import {handOverReminder} from "../lib/plan/handover.js";
import {withValues} from "../lib/plan/sessions.js";
import {get, remove, save} from "./tables.js";

const WITH_SUBJECT = `
    SELECT sessions.*, subjects.name AS subjectName, subjects.colour
    FROM sessions JOIN subjects ON subjects.id = subjectId`;

// Planned, and not over at the bound minute. The first test of `start` lets SQLite use its index.
const STILL_ON = `
    status = 'planned'
    AND start > strftime('%Y-%m-%dT%H:%M', (SELECT minute FROM clock), '-${RANGES.durationMin.max} minutes')
    AND strftime('%Y-%m-%dT%H:%M', start, durationMin || ' minutes') > (SELECT minute FROM clock)`;
const CLOCK = "WITH clock (minute) AS (SELECT ?)";

/** The sessions that start on the day `from` or later, and before the day `until`. */
function listSessions(db, {from, until = "9999"}) {
    return db.getAllAsync(`${WITH_SUBJECT} WHERE start >= ? AND start < ? ORDER BY start`, [from, until]);
}

/** The `session` that is under way or next, if any, and whether a plan was made and `hasRunOut`. */
async function readUpcoming(db, minute) {
    const session = await db.getFirstAsync(`${CLOCK} ${WITH_SUBJECT} WHERE ${STILL_ON} ORDER BY start LIMIT 1`, [
        minute,
    ]);
    if (session?.planId) {
        return {session, hasRunOut: false};
    }
    const {hasRunOut} = await db.getFirstAsync(
        `${CLOCK} SELECT EXISTS (SELECT 1 FROM plans)
         AND NOT EXISTS (SELECT 1 FROM sessions WHERE planId IS NOT NULL AND ${STILL_ON}) AS hasRunOut`,
        [minute],
    );
    return {session, hasRunOut: hasRunOut === 1};
}

/** What the generator starts from: the last plan's `habits`, if there is one, and the sessions `stored` from `day` on. */
async function readPlanning(db, day) {
    const plan = await db.getFirstAsync("SELECT * FROM plans ORDER BY createdAt DESC, rowid DESC LIMIT 1");
    return {
        habits: plan && {sessionMin: plan.sessionMin, hoursPerWeekday: JSON.parse(plan.hoursPerWeekday)},
        stored: await db.getAllAsync(
            "SELECT id, subjectId, start, durationMin, status, planId FROM sessions WHERE start >= ?",
            [day],
        ),
    };
}

function getSession(db, id) {
    return get(db, "sessions", id);
}

async function addSession(db, values) {
    await save(db, "sessions", [withValues(null, values)]);
}

/** Columns that `values` leaves out keep what they have. */
async function changeSession(db, values) {
    const before = await getSession(db, values.id);
    const after = withValues(before, values);
    const day = dayOf(before.start);
    const sameDay = before.reminderMin === null ? [] : await listSessions(db, {from: day, until: addDays(day, 1)});
    await save(db, "sessions", [after, ...handOverReminder(before, after, sameDay)]);
}

const DELETES_SESSIONS_BY = {sessions: "id", subjects: "subjectId"};

/** Before a record of `table` is deleted, the sessions that go with it pass their reminders on. */
export async function passOnReminders(db, table, id) {
    const column = DELETES_SESSIONS_BY[table];
    if (!column) {
        return;
    }
    const sameDays = await db.getAllAsync(
        `SELECT sessions.* FROM sessions JOIN (
            SELECT DISTINCT date(start) AS day FROM sessions WHERE ${column} = ? AND reminderMin IS NOT NULL
         ) ON start >= day AND start < date(day, '+1 day') ORDER BY start`,
        [id],
    );
    const [leaving, staying] = partition(sameDays, (session) => session[column] === id);
    await save(
        db,
        "sessions",
        leaving.flatMap((session) => handOverReminder(session, null, staying)),
    );
}

async function replacePlan(db, {plan, sessions, replacedIds}) {
    await remove(db, "sessions", replacedIds);
    await db.execAsync("DELETE FROM plans WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE planId = plans.id)");
    await save(db, "plans", [{...plan, hoursPerWeekday: JSON.stringify(plan.hoursPerWeekday)}]);
    await save(db, "sessions", sessions);
}

function listSessionsToRemind(db, minute) {
    return db.getAllAsync(`${CLOCK} ${WITH_SUBJECT} WHERE ${STILL_ON} AND reminderMin IS NOT NULL`, [minute]);
}

/** A notification has its session's id. `ids` is the whole scheduled set: every other session loses its own. */
function storeNotificationIds(db, ids) {
    const scheduled = "(SELECT id FROM scheduled WHERE id = sessions.id)";
    return db.runAsync(
        `WITH scheduled (id) AS MATERIALIZED (SELECT value FROM json_each(?))
         UPDATE sessions SET notificationId = ${scheduled}
         WHERE (notificationId IS NOT NULL OR id IN scheduled) AND notificationId IS NOT ${scheduled}`,
        [JSON.stringify(ids)],
    );
}

export const reads = {listSessions, readUpcoming, readPlanning, getSession, listSessionsToRemind};
export const writes = {addSession, changeSession, replacePlan, storeNotificationIds};
