import {useLocalSearchParams} from "expo-router";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import NoteForm from "@/components/notes/NoteForm";
import {hasSubjects} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/hooks";
import {openReference, saveNote} from "@/store/notes";

export default function CreateNote() {
    const book = useBook();
    const {subjectId} = useLocalSearchParams();
    return hasSubjects(book.years) ? (
        <NoteForm book={book} subjectId={subjectId} onSave={saveNote} onOpenLink={openReference} />
    ) : (
        <NeedsSubjects text="Each note belongs to a subject." />
    );
}
