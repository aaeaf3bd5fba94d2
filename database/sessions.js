/** The sessions that start on the day `from` or later, and before the day `until`. */
export function listSessions(db, {from, until = "9999"}) {
    return db.getAllAsync(
        `SELECT sessions.id, subjectId, start, durationMin, status, reminderMin, planId, moved,
             subjects.name AS subjectName, subjects.colour
         FROM sessions JOIN subjects ON subjects.id = subjectId
         WHERE start >= ? AND start < ? ORDER BY start, sessions.id`,
        [from, until],
    );
}

export function listPlans(db) {
    return db.getAllAsync("SELECT * FROM plans ORDER BY rowid");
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

export const reads = {listSessions};
export const writes = {storeNotificationIds};
