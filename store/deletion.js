import {changedRecords} from "@/lib/gradebook/changes";
import * as edits from "@/lib/gradebook/edits";
import {ALL_TOPICS, showWrite} from "./showWrite";
import {action} from "./state";

/** What deleting a record can change. A year, a semester or a subject holds both sessions and notes. */
const TOPICS = {assessments: [], sessions: ["sessions"], notes: ["notes"]};

/** `kind` is a table's name, such as "years". */
export const countCascade = action(({repository}, kind, id) => repository.countCascade(kind, id));

export const deleteRecord = action(async ({repository, book}, kind, id) => {
    const next = edits.removeRecord(book, kind, id);
    const counts = await repository.deleteCascade(kind, id, changedRecords(book, next));
    await showWrite(TOPICS[kind] ?? ALL_TOPICS, {book: next});
    return counts;
});

export const eraseAll = action(async ({repository}) => showWrite(ALL_TOPICS, {book: await repository.eraseAll()}));
