import {get, remove, save} from "./tables.js";

const WITH_SUBJECT = `
    SELECT sessions.*, subjects.name AS subjectName, subjects.colour
    FROM sessions JOIN subjects ON subjects.id = subjectId`;

/** The sessions that start on the day `from` or later, and before the day `until`. */
function listSessions(db, {from, until = "9999"}) {
    return db.getAllAsync(`${WITH_SUBJECT} WHERE start >= ? AND start < ? ORDER BY start`, [from, until]);
}

function nextSession(db, minute) {
    return db.getFirstAsync(`${WITH_SUBJECT} WHERE start >= ? AND status = 'planned' ORDER BY start LIMIT 1`, [minute]);
}

function getSession(db, id) {
    return get(db, "sessions", id);
}

/** Columns that `values` leaves out keep what they have. */
async function saveSession(db, values) {
    const stored = await getSession(db, values.id);
    await save(db, "sessions", [{status: "planned", ...stored, ...values}]);
}

async function replacePlan(db, {plan, sessions, replacedIds}) {
    await remove(db, "sessions", replacedIds);
    await db.execAsync("DELETE FROM plans WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE planId = plans.id)");
    await save(db, "plans", [{...plan, hoursPerWeekday: JSON.stringify(plan.hoursPerWeekday)}]);
    await save(db, "sessions", sessions);
}

function listSessionsToRemind(db, minute) {
    return db.getAllAsync(
        `${WITH_SUBJECT} WHERE start > ? AND status = 'planned' AND reminderMin IS NOT NULL ORDER BY start`,
        [minute],
    );
}

/** `idsBySession` is the whole scheduled set: every other session loses its notification id. */
async function storeNotificationIds(db, idsBySession) {
    const ids = [JSON.stringify(idsBySession)];
    await db.runAsync(
        `UPDATE sessions SET notificationId = NULL
         WHERE notificationId IS NOT NULL AND id NOT IN (SELECT key FROM json_each(?))`,
        ids,
    );
    await db.runAsync(
        `UPDATE sessions SET notificationId = scheduled.value FROM json_each(?) AS scheduled
         WHERE sessions.id = scheduled.key AND notificationId IS NOT scheduled.value`,
        ids,
    );
}

export const reads = {listSessions, nextSession, getSession, listSessionsToRemind};
export const writes = {saveSession, replacePlan, storeNotificationIds};
