import {get, save} from "./tables.js";

export function listNotes(db) {
    return db.getAllAsync("SELECT id, subjectId, title, updatedAt FROM notes ORDER BY rowid");
}

async function readNote(db, id) {
    const note = await get(db, "notes", id);
    const references = await db.getAllAsync('SELECT * FROM "references" WHERE noteId = ? ORDER BY rowid', [id]);
    return note && {...note, references};
}

async function saveNote(db, note) {
    await save(db, "notes", [note]);
    await db.runAsync('DELETE FROM "references" WHERE noteId = ?', [note.id]);
    await save(db, "references", note.references);
}

export const reads = {readNote};
export const writes = {saveNote};
