import {today} from "../../lib/dates";
import {DEFAULT_SETTINGS, schoolYearName} from "../../lib/gradebook/defaults";
import {firstRunSchema} from "../../lib/schemas/gradebook";
import AppText from "../AppText";
import FormField from "../forms/FormField";
import FormScreen from "../forms/FormScreen";
import FormText from "../forms/FormText";
import {useSchemaForm} from "../forms/useSchemaForm";
import Choice from "../inputs/Choice";
import {CHOICES} from "./choices";

export default function FirstRunForm({onSave}) {
    const form = useSchemaForm(firstRunSchema, {...DEFAULT_SETTINGS, yearName: schoolYearName(today())});
    return (
        <FormScreen form={form} question="How does your school grade?" saveLabel="Start" replacesScreen onSave={onSave}>
            {Object.entries(CHOICES).map(([name, choice]) => (
                <FormField key={name} as={Choice} name={name} {...choice} />
            ))}
            <FormText name="yearName" label="School year" />
            <AppText variant="detail">
                You can change all of this in Settings. There is no account, and your marks stay on this device.
            </AppText>
        </FormScreen>
    );
}
