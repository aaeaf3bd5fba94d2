import {useLocalSearchParams} from "expo-router";
import {confirmDelete} from "../../../components/confirmDelete";
import NoteForm from "../../../components/notes/NoteForm";
import StoredRecord from "../../../components/StoredRecord";
import {deletion} from "../../../store/gradebook";
import {openReference, saveNote, useNote} from "../../../store/notes";
import {useBook} from "../../../store/useScreenState";

export default function EditNote() {
    const book = useBook();
    return (
        <StoredRecord what="note" query={useNote(useLocalSearchParams().id)}>
            {(note) => (
                <NoteForm
                    book={book}
                    note={note}
                    onSave={saveNote}
                    onDelete={() => confirmDelete(deletion, "notes", {id: note.id, name: note.title})}
                    onOpenLink={openReference}
                />
            )}
        </StoredRecord>
    );
}
