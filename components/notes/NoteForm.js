import {useRef} from "react";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Select from "@/components/inputs/Select";
import {subjectChoices} from "@/lib/gradebook/lookup";
import {cleanNoteHtml} from "@/lib/notes/html";
import {noteSchema} from "@/lib/schemas/note";
import BodyEditor from "./BodyEditor";
import ReferenceFields from "./ReferenceFields";

export default function NoteForm({book, note, subjectId = note?.subjectId, onSave, onDelete, onOpenLink}) {
    const body = useRef(null);
    const subjects = subjectChoices(book, subjectId);
    const form = useSchemaForm(noteSchema, {
        title: note?.title ?? "",
        subjectId: (subjects.find(({value}) => value === subjectId) ?? subjects[0]).value,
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
            onSave={(values) => onSave({...values, id: note?.id})}
            onDelete={onDelete}
        >
            <FormText name="title" label="Title" autoFocus={!note} next={() => body.current.focus()} />
            <FormField as={Select} name="subjectId" label="Subject" options={subjects} />
            <FormField as={BodyEditor} ref={body} name="bodyHtml" />
            <ReferenceFields onOpen={onOpenLink} />
        </FormScreen>
    );
}
