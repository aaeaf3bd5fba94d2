import {range} from "es-toolkit/math";
import {useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import {useSuggestions} from "@/components/forms/useSuggestions";
import Choice from "@/components/inputs/Choice";
import AppText from "@/components/ui/AppText";
import {today} from "@/lib/common/dates";
import {DEFAULT_SETTINGS} from "@/lib/gradebook/defaults";
import {firstRunSchema} from "@/lib/schemas/schoolYear";
import {semesterOn, suggestYearName} from "@/lib/schoolYear/suggestions";
import {CHOICES} from "./choices";

export default function FirstRunForm({aboveQuestion, onSave}) {
    const {semesterCount: countChoice, ...grading} = CHOICES;
    const form = useSchemaForm(firstRunSchema, {
        ...DEFAULT_SETTINGS,
        yearName: suggestYearName([], 1, today()),
        semesterNow: semesterOn(today(), DEFAULT_SETTINGS.semesterCount),
    });
    const {suggest, settle} = useSuggestions(form);
    const count = useWatch({control: form.control, name: "semesterCount"});

    function handleCount(picked) {
        form.setValue("semesterNow", Math.min(form.getValues("semesterNow"), picked));
        suggest({semesterNow: semesterOn(today(), picked)});
    }

    return (
        <FormScreen
            form={form}
            aboveQuestion={aboveQuestion}
            question="How does your school grade?"
            saveLabel="Start"
            replacesScreen
            onSave={onSave}
        >
            {Object.entries(grading).map(([name, choice]) => (
                <FormField key={name} as={Choice} name={name} {...choice} />
            ))}
            <FormText name="yearName" label="School year" />
            <FormField as={Choice} name="semesterCount" {...countChoice} onPicked={handleCount} />
            <FormField
                as={Choice}
                name="semesterNow"
                label="Which one is it now?"
                options={range(1, count + 1).map((value) => ({value, label: `Semester ${value}`}))}
                onPicked={() => settle("semesterNow")}
            />
            <AppText variant="detail">
                You can change all of this later. There is no account, and your marks stay on this device.
            </AppText>
        </FormScreen>
    );
}
