import {useRef} from "react";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Select from "@/components/inputs/Select";
import {subjectChoices} from "@/lib/gradebook/lookup";
import {cleanNoteHtml} from "@/lib/notes/html";
import {subjectForNewNote} from "@/lib/notes/subjects";
import {noteSchema} from "@/lib/schemas/note";
import {saveNote} from "@/store/notes";
import {useBook} from "@/store/state";
import BodyEditor from "./BodyEditor";
import ReferenceFields from "./ReferenceFields";

/** Edits `note`, or starts a new one under the subject that has the name of `subjectId`'s. */
export default function NoteForm({note, subjectId}) {
    const book = useBook();
    const body = useRef(null);
    const subjects = subjectChoices(book, note?.subjectId);
    const form = useSchemaForm(noteSchema, {
        title: note?.title ?? "",
        subjectId: note?.subjectId ?? subjectForNewNote(book, subjectId),
        bodyHtml: cleanNoteHtml(note?.bodyHtml ?? ""),
        references: (note?.references ?? []).map(({title, url, source}) => ({
            title,
            url: url ?? "",
            source: source ?? "",
        })),
    });

    return (
        <FormScreen
            form={form}
            question="What do you want to remember?"
            beforeSave={() => body.current.flush()}
            onSave={(values) => saveNote({...values, id: note?.id})}
            onDelete={note && (() => confirmDelete("notes", {id: note.id, name: note.title}))}
        >
            <FormText name="title" label="Title" autoFocus={!note} next={() => body.current.focus()} />
            <FormField as={Select} name="subjectId" label="Subject" options={subjects} />
            <FormField as={BodyEditor} ref={body} name="bodyHtml" />
            <ReferenceFields />
        </FormScreen>
    );
}
