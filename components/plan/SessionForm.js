import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Choice from "@/components/inputs/Choice";
import DateField from "@/components/inputs/DateField";
import Select from "@/components/inputs/Select";
import {showToast} from "@/components/overlays/overlays";
import {dayOf, timeOf} from "@/lib/common/dates";
import {REMINDER_LEADS} from "@/lib/common/limits";
import {subjectChoices} from "@/lib/gradebook/lookup";
import {PLAN_DEFAULTS} from "@/lib/plan/draft";
import {overlapText, suggestStart} from "@/lib/plan/sessions";
import {sessionSchema} from "@/lib/schemas/session";
import OverlapWarning from "./OverlapWarning";

const REMINDERS = [{value: null, label: "None"}, ...REMINDER_LEADS.map((value) => ({value, label: `${value} min`}))];

export default function SessionForm({book, session, day, onSave}) {
    const subjects = subjectChoices(book, session?.subjectId);
    const start = session?.start ?? suggestStart(day, new Date());
    const form = useSchemaForm(sessionSchema, {
        subjectId: session?.subjectId ?? subjects[0].value,
        day: dayOf(start),
        time: timeOf(start),
        durationMin: String(session?.durationMin ?? PLAN_DEFAULTS[book.settings.level].sessionMin),
        reminderMin: session?.reminderMin ?? null,
    });

    async function handleSave(values) {
        const overlap = await onSave({...values, id: session?.id});
        if (overlap) {
            showToast(`Saved. ${overlapText(overlap)}`);
        }
    }

    return (
        <FormScreen form={form} question="When do you want to study?" onSave={handleSave}>
            <FormField as={Select} name="subjectId" label="Subject" options={subjects} />
            <FormField as={DateField} name="day" label="Date" />
            <FormText
                name="time"
                label="Start time"
                hint="Like 16:30 or 4:30 pm."
                keyboardType="numbers-and-punctuation"
                autoFocus={!session}
                replacing
                next="durationMin"
            />
            <FormText name="durationMin" label="Duration (minutes)" numeric inputMode="numeric" />
            <FormField as={Choice} name="reminderMin" label="Reminder before the start" options={REMINDERS} />
            <OverlapWarning id={session?.id} />
        </FormScreen>
    );
}
