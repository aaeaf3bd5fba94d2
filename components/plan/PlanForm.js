import {useDeferredValue, useMemo} from "react";
import {useForm, useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import Choice from "@/components/inputs/Choice";
import DateField from "@/components/inputs/DateField";
import Notice from "@/components/ui/Notice";
import {SESSION_LENGTHS} from "@/lib/common/limits";
import {draftPlan, earliestStart, PLAN_DEFAULTS, planProblem} from "@/lib/plan/draft";
import HoursSliders from "./HoursSliders";
import PlanPreview from "./PlanPreview";

const LENGTHS = SESSION_LENGTHS.map((minutes) => ({value: minutes, label: `${minutes} min`}));

export default function PlanForm({subjects, settings, stored, now, onApply}) {
    const form = useForm({defaultValues: {...PLAN_DEFAULTS[settings.level], startDate: earliestStart(now)}});
    // The sliders move first, and the preview follows.
    const inputs = useDeferredValue(useWatch({control: form.control}));

    const preview = useMemo(() => {
        if (!stored) {
            return null;
        }
        const draft = draftPlan({...inputs, subjects, maxMark: settings.maxMark, stored, now});
        const problem = planProblem(inputs, draft, now);
        return problem ? (
            <Notice role="alert" text={problem} />
        ) : (
            <PlanPreview draft={draft} sessionMin={inputs.sessionMin} />
        );
    }, [inputs, subjects, settings.maxMark, stored, now]);

    return (
        <FormScreen form={form} question="How much time do you have?" saveLabel="Apply" onSave={onApply}>
            <FormField as={HoursSliders} name="hoursPerWeekday" />
            <FormField as={Choice} name="sessionMin" label="Session length" options={LENGTHS} />
            <FormField as={DateField} name="startDate" label="Start date" earliest={earliestStart(now)} />
            {preview}
        </FormScreen>
    );
}
