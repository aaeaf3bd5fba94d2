import pLimit from "p-limit";
import {DatabaseError} from "../lib/errors.js";
import {countCascade, deleteCascade} from "./cascade.js";
import {eraseAll, loadGradebook, loadSettings, rescale, saveChanges} from "./gradebook.js";
import {getNote, listNotes, saveNote} from "./notes.js";
import * as sessions from "./sessions.js";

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

    return {
        loadSettings: read(loadSettings),
        loadGradebook: read(loadGradebook),
        saveChanges: write(saveChanges),
        countCascade: read(countCascade),
        deleteCascade: write(deleteCascade),
        rescale: write(rescale),
        eraseAll: write(eraseAll),
        listSessions: read(sessions.listSessions),
        nextSession: read(sessions.nextSession),
        getSession: read(sessions.getSession),
        saveSession: write(sessions.saveSession),
        replacePlan: write(sessions.replacePlan),
        listSessionsToRemind: read(sessions.listSessionsToRemind),
        storeNotificationIds: write(sessions.storeNotificationIds),
        listNotes: read(listNotes),
        getNote: read(getNote),
        saveNote: write(saveNote),
    };
}
