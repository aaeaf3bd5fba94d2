import {useState} from "react";
import NoteList from "../../components/notes/NoteList";
import {useNotes} from "../../store/notes";
import {useBook} from "../../store/useScreenState";

export default function Notes() {
    const [subjectId, setSubjectId] = useState("");
    return <NoteList book={useBook()} query={useNotes()} subjectId={subjectId} onFilter={setSubjectId} />;
}
