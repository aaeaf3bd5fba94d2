import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Choice from "@/components/inputs/Choice";
import AppText from "@/components/ui/AppText";
import {today} from "@/lib/common/dates";
import {DEFAULT_SETTINGS, schoolYearName} from "@/lib/gradebook/defaults";
import {firstRunSchema} from "@/lib/schemas/gradebook";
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
