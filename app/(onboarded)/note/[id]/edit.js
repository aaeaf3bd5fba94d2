import {useLocalSearchParams} from "expo-router";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import NoteForm from "@/components/notes/NoteForm";
import StoredRecord from "@/components/ui/StoredRecord";
import {useBook} from "@/store/hooks";
import {openReference, saveNote, useNote} from "@/store/notes";

export default function EditNote() {
    const book = useBook();
    return (
        <StoredRecord what="note" query={useNote(useLocalSearchParams().id)}>
            {(note) => (
                <NoteForm
                    book={book}
                    note={note}
                    onSave={saveNote}
                    onDelete={() => confirmDelete("notes", {id: note.id, name: note.title})}
                    onOpenLink={openReference}
                />
            )}
        </StoredRecord>
    );
}
