import {countOf, listOf} from "../lib/text";
import {attempt} from "./attempt";
import {confirm} from "./overlays/overlays";

const NOUNS = {
    semesters: "semester",
    subjects: "subject",
    assessments: "assessment",
    sessions: "study session",
    notes: "note",
    references: "reference",
};

/** Asks with the counts of what goes along, then deletes through the `store`'s two actions. Gives whether it did. */
export async function confirmDelete(store, kind, {id, name}) {
    let confirmed = false;
    const worked = await attempt(async () => {
        const counts = Object.entries(await store.countCascade(kind, id)).filter(([, count]) => count > 0);
        const along = listOf(counts.map(([child, count]) => countOf(count, NOUNS[child])));
        confirmed = await confirm({
            title: `Delete ${name}?`,
            text: `${along && `This also deletes ${along}. `}You cannot undo this.`,
            confirmLabel: "Delete",
        });
        if (confirmed) {
            await store.deleteRecord(kind, id);
        }
    });
    return worked && confirmed;
}
