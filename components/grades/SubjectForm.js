import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import {formatPlain} from "@/lib/common/numbers";
import {leastUsedColour} from "@/lib/gradebook/defaults";
import {subjectSchema} from "@/lib/schemas/gradebook";
import ColourChoice from "./ColourChoice";

export default function SubjectForm({semester, subject, maxMark, onSave}) {
    const siblings = semester?.subjects ?? [];
    const form = useSchemaForm(subjectSchema(siblings, subject, maxMark), {
        name: subject?.name ?? "",
        coefficient: formatPlain(subject?.coefficient ?? 1),
        targetMark: formatPlain(subject?.targetMark ?? null),
        colour: subject?.colour ?? leastUsedColour(siblings),
    });

    return (
        <FormScreen
            form={form}
            question={subject ? "What should change in this subject?" : "Which subject do you want to add?"}
            onSave={(values) => onSave({...values, id: subject?.id, semesterId: semester?.id})}
        >
            <FormText name="name" label="Name" autoFocus next="coefficient" />
            <FormText
                name="coefficient"
                label="Coefficient"
                hint="How much it counts in your average: 2 counts double."
                numeric
                next="targetMark"
            />
            <FormText name="targetMark" label="Target mark" hint={`Optional, out of ${maxMark}.`} numeric />
            <FormField as={ColourChoice} name="colour" label="Colour" />
        </FormScreen>
    );
}
