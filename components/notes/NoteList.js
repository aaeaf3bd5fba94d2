import {useState} from "react";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import Button from "@/components/inputs/Button";
import Select from "@/components/inputs/Select";
import TextField from "@/components/inputs/TextField";
import ListScreen from "@/components/lists/ListScreen";
import {goTo} from "@/components/navigation/go";
import ReadFailure from "@/components/ui/ReadFailure";
import Section from "@/components/ui/Section";
import {findSubject, hasSubjects, subjectChoices} from "@/lib/gradebook/lookup";
import {filterNotes} from "@/lib/notes/filter";
import NoteRow from "./NoteRow";

const ALL = {value: "", label: "All subjects"};

export default function NoteList({book, query: {data: notes, failed}, subjectId, onFilter}) {
    const {years} = book;
    const [search, setSearch] = useState("");
    const subject = findSubject(years, subjectId)?.subject;

    if (!hasSubjects(years)) {
        return <ListScreen header={<NeedsSubjects text="Each note belongs to a subject." />} />;
    }

    const header = (
        <Section>
            <Button
                label="Add a note"
                onPress={goTo(subject ? `/note/create?subjectId=${subject.id}` : "/note/create")}
            />
            <Select
                label="Subject"
                options={[ALL, ...subjectChoices(book, subjectId)]}
                value={subject?.id ?? ALL.value}
                onChange={onFilter}
            />
            <TextField
                label="Search by title"
                inputMode="search"
                autoCorrect={false}
                value={search}
                onChange={setSearch}
            />
        </Section>
    );

    return (
        <ListScreen
            header={header}
            records={filterNotes(notes ?? [], years, {subject, search})}
            renderRow={(note) => <NoteRow note={note} subject={findSubject(years, note.subjectId).subject} />}
            emptyText={notes && (notes.length > 0 ? "No note matches. Try another subject or word." : "No notes yet.")}
            footer={failed ? <ReadFailure what="notes" /> : null}
        />
    );
}
