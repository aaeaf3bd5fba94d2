import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import DateField from "@/components/inputs/DateField";
import {today} from "@/lib/common/dates";
import {formatPlain} from "@/lib/common/numbers";
import {suggestAssessment} from "@/lib/gradebook/defaults";
import {weightLeft} from "@/lib/gradebook/rules";
import {assessmentSchema} from "@/lib/schemas/gradebook";

export default function AssessmentForm({subject, assessment, maxMark, markFirst = false, onSave, onDelete}) {
    const {name, weight, mark, date} = assessment ?? suggestAssessment(subject, today());
    const form = useSchemaForm(assessmentSchema(subject, assessment, maxMark), {
        name,
        weight: formatPlain(weight),
        mark: formatPlain(mark),
        date,
    });

    return (
        <FormScreen
            form={form}
            question={
                assessment ? "What should change in this assessment?" : `What do you want to add to ${subject.name}?`
            }
            onSave={(values) => onSave({...values, id: assessment?.id, subjectId: subject.id})}
            onDelete={onDelete}
        >
            <FormText name="name" label="Name" autoFocus={!markFirst} replacing={!assessment} next="weight" />
            <FormText
                name="weight"
                label="Weight (%)"
                hint={`Its share of the subject’s final mark. ${formatPlain(weightLeft(subject, assessment?.id))}% is left.`}
                numeric
                next="mark"
            />
            <FormText
                name="mark"
                label="Mark"
                hint={`Out of ${maxMark}. Leave it empty while it is pending.`}
                autoFocus={markFirst}
                numeric
            />
            <FormField as={DateField} name="date" label="Date" />
        </FormScreen>
    );
}
