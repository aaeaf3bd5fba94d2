import {useEffect, useState} from "react";
import {isSameNote} from "@/lib/notes/changes";
import {action, useApp} from "./state";

export {openInBrowser as openReference} from "@/services/links";

export const useNotes = () => useApp((state) => state.notes);

/** A note with its body and references, as `data`. It is undefined while it is read, and null if there is none. */
export function useNote(id) {
    const [answer, setAnswer] = useState({});

    useEffect(() => {
        const {repository} = useApp.getState();
        repository.readNote(id).then(
            (data) => setAnswer({id, data}),
            () => setAnswer({id, failed: true}),
        );
    }, [id]);

    return answer.id === id ? answer : {};
}

/** A note that has not changed keeps its date. */
export const saveNote = action(async ({repository, notes, newId, now}, values) => {
    if (values.id && isSameNote(values, await repository.readNote(values.id))) {
        return;
    }
    const {id = newId(), subjectId, title, bodyHtml} = values;
    const listed = {id, subjectId, title, updatedAt: now.toISOString()};
    const references = values.references.map((reference) => ({...reference, id: newId(), noteId: id}));
    await repository.saveNote({...listed, bodyHtml, references});
    useApp.setState({notes: values.id ? notes.map((note) => (note.id === id ? listed : note)) : [...notes, listed]});
});
