import {useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import DateField from "@/components/inputs/DateField";
import {formatDate, today} from "@/lib/common/dates";
import {semesterTitle} from "@/lib/gradebook/lookup";
import {placesMovedByEnd, suggestLaterEnd} from "@/lib/schoolYear/ending";
import {extendSemester} from "@/store/gradebook";
import {useYears} from "@/store/state";

export default function StillGoingForm({semester: {id, name, startDate}}) {
    const years = useYears();
    const earliest = [today(), startDate].sort().at(-1);
    const form = useSchemaForm(null, {endDate: suggestLaterEnd(earliest)});
    const [, ...later] = placesMovedByEnd(years, id, useWatch({control: form.control, name: "endDate"}));
    const hint = later
        .map((place) => `${semesterTitle(place)} will start on ${formatDate(place.semester.startDate)}.`)
        .join(" ");

    return (
        <FormScreen
            form={form}
            question={`When does ${name} end?`}
            onSave={({endDate}) => extendSemester({id, endDate})}
        >
            <FormField as={DateField} name="endDate" label="End date" earliest={earliest} hint={hint} />
        </FormScreen>
    );
}
