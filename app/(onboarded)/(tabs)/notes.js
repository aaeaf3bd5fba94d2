import NoteList from "@/components/notes/NoteList";

export default function Notes() {
    return <NoteList />;
}
