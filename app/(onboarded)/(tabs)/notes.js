import {useState} from "react";
import NoteList from "@/components/notes/NoteList";
import {useBook} from "@/store/hooks";
import {useNotes} from "@/store/notes";

export default function Notes() {
    const [subjectId, setSubjectId] = useState("");
    return <NoteList book={useBook()} query={useNotes()} subjectId={subjectId} onFilter={setSubjectId} />;
}
