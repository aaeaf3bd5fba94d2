import {pick} from "es-toolkit/object";
import {useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {suggest} from "@/components/forms/suggest";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import DateField from "@/components/inputs/DateField";
import Toggle from "@/components/inputs/Toggle";
import {today} from "@/lib/common/dates";
import {currentSemesterHasMarks, suggestSemester} from "@/lib/gradebook/defaults";
import {moveSemester} from "@/lib/gradebook/edits";
import {semesterIndex, timelineIndexAt} from "@/lib/gradebook/lookup";
import {semesterSchema} from "@/lib/schemas/gradebook";
import PositionField from "./PositionField";

export default function SemesterForm({book, year, semester, onSave}) {
    const {years, settings} = book;
    const valuesAt = (order) =>
        semester
            ? pick(moveSemester(semester, order), ["name", "startDate", "endDate"])
            : suggestSemester(years, year.order, order, today());
    const firstOrder = semester?.order ?? year.semesters.length + 1;
    const form = useSchemaForm(semesterSchema, {
        ...valuesAt(firstOrder),
        order: firstOrder,
        makeCurrent: !semester && currentSemesterHasMarks(book),
    });

    const order = useWatch({control: form.control, name: "order"});
    const currentIndex = semesterIndex(years, settings.currentSemesterId);
    const isLater = currentIndex >= 0 && timelineIndexAt(years, year.order, order) > currentIndex;

    return (
        <FormScreen
            form={form}
            question={
                semester ? "What should change in this semester?" : `Which semester do you want to add to ${year.name}?`
            }
            onSave={(values) => onSave({...values, id: semester?.id, yearId: year.id})}
        >
            <FormText name="name" label="Name" autoFocus replacing={!semester} />
            <PositionField
                what="semester"
                siblings={year.semesters}
                ownId={semester?.id}
                onPicked={(picked) => suggest(form, valuesAt(picked))}
            />
            <FormField as={DateField} name="startDate" label="Start date" />
            <FormField as={DateField} name="endDate" label="End date" />
            {isLater && semester?.id !== settings.currentSemesterId ? (
                <FormField as={Toggle} name="makeCurrent" label="Make this the current semester" />
            ) : null}
        </FormScreen>
    );
}
