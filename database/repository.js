import {mapValues} from "es-toolkit/object";
import pLimit from "p-limit";
import {DatabaseError} from "../lib/common/errors.js";
import * as cascade from "./cascade.js";
import * as gradebook from "./gradebook.js";
import * as notes from "./notes.js";
import * as sessions from "./sessions.js";

// Each lists its `reads` and `writes`, which become the repository's methods.
const PARTS = [gradebook, cascade, sessions, notes];

/** All that the app keeps in memory beside the gradebook. */
export async function loadLists(db, sessionsFrom) {
    return {
        plans: await sessions.listPlans(db),
        sessions: await sessions.listSessions(db, {from: sessionsFrom}),
        sessionsFrom,
        notes: await notes.listNotes(db),
    };
}

/** Every write is one transaction, and every failure a DatabaseError. */
export function createRepository(db) {
    // expo-sqlite lets any query on the connection into an open transaction, so calls take turns.
    const inTurn = pLimit(1);

    const queued =
        (kind, work) =>
        (...args) =>
            inTurn(work, db, ...args).catch((error) => {
                throw new DatabaseError(kind, error);
            });

    const read = (work) => queued("read", work);

    const write = (work) =>
        queued("write", async (...args) => {
            let result;
            await db.withTransactionAsync(async () => {
                result = await work(...args);
            });
            return result;
        });

    return Object.assign(
        // For work that spans the parts, or is loaded only when it is needed: `work` is (db, ...args).
        {read: (work, ...args) => read(work)(...args), write: (work, ...args) => write(work)(...args)},
        ...PARTS.flatMap(({reads, writes}) => [mapValues(reads, read), mapValues(writes, write)]),
    );
}
