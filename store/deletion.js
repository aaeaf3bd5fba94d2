import {changedRecords} from "@/lib/gradebook/changes";
import * as edits from "@/lib/gradebook/edits";
import {showEverywhere} from "./gradebook";
import {syncReminders} from "./reminders";
import {action, revised, useApp} from "./state";

const HOLD_SESSIONS = ["years", "semesters", "subjects", "sessions"];
const HOLD_NOTES = ["years", "semesters", "subjects", "notes"];

/** `kind` is a table's name, such as "years". */
export const countCascade = action(({repository}, kind, id) => repository.countCascade(kind, id));

export const deleteRecord = action(async ({repository, book}, kind, id) => {
    const next = edits.removeRecord(book, kind, id);
    const counts = await repository.deleteCascade(kind, id, changedRecords(book, next));
    const reachesSessions = HOLD_SESSIONS.includes(kind);
    useApp.setState({
        book: next,
        ...(reachesSessions && revised("sessionsRevision")),
        ...(HOLD_NOTES.includes(kind) && revised("notesRevision")),
    });
    if (reachesSessions) {
        syncReminders();
    }
    return counts;
});

export const eraseAll = action(async ({repository}) => showEverywhere(await repository.eraseAll()));
