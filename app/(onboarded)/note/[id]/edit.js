import {useLocalSearchParams} from "expo-router";
import NoteForm from "@/components/notes/NoteForm";
import StoredRecord from "@/components/ui/StoredRecord";
import {useNote} from "@/store/notes";

export default function EditNote() {
    return (
        <StoredRecord what="note" {...useNote(useLocalSearchParams().id)}>
            {(note) => <NoteForm note={note} />}
        </StoredRecord>
    );
}
