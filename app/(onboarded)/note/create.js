import {useLocalSearchParams} from "expo-router";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import NoteForm from "@/components/notes/NoteForm";
import {hasSubjects} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function CreateNote() {
    const book = useBook();
    const {subjectId} = useLocalSearchParams();
    return hasSubjects(book.years) ? (
        <NoteForm subjectId={subjectId} />
    ) : (
        <NeedsSubjects text="Each note belongs to a subject." />
    );
}
