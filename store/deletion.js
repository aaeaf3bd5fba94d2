import {changedRecords} from "@/lib/gradebook/changes";
import * as edits from "@/lib/gradebook/edits";
import {showEverywhere} from "./gradebook";
import {action} from "./state";

/** `kind` is a table's name, such as "years". */
export const countCascade = action(({repository}, kind, id) => repository.countCascade(kind, id));

export const deleteRecord = action(async ({repository, book}, kind, id) => {
    const next = edits.removeRecord(book, kind, id);
    const counts = await repository.deleteCascade(kind, id, changedRecords(book, next));
    showEverywhere(next);
    return counts;
});

export const eraseAll = action(async ({repository}) => showEverywhere(await repository.eraseAll()));
