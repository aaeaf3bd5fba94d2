import {isSameNote} from "@/lib/notes/changes";
import {queryOf} from "./answers";
import {showWrite} from "./showWrite";
import {action} from "./state";
import {useQuery} from "./useQuery";

export {openInBrowser as openReference} from "@/services/links";

export const useNotes = () => useQuery(queryOf("listNotes", null, "notes"));
export const useNote = (id) => useQuery(queryOf("readNote", id));

/** A note that has not changed keeps its date. */
export const saveNote = action(async ({repository, newId, now}, values) => {
    if (values.id && isSameNote(values, await repository.readNote(values.id))) {
        return;
    }
    const id = values.id ?? newId();
    const references = values.references.map((reference) => ({...reference, id: newId(), noteId: id}));
    await repository.saveNote({...values, id, references, updatedAt: now.toISOString()});
    await showWrite(["notes"]);
});
