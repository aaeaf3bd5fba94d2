import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {suggest} from "@/components/forms/suggest";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import {today} from "@/lib/common/dates";
import {suggestYearName} from "@/lib/gradebook/defaults";
import {yearSchema} from "@/lib/schemas/gradebook";
import PositionField from "./PositionField";

export default function YearForm({years, year, onSave}) {
    const nameAt = (order) => year?.name ?? suggestYearName(years, order, today());
    const order = year?.order ?? years.length + 1;
    const form = useSchemaForm(yearSchema, {name: nameAt(order), order});

    return (
        <FormScreen
            form={form}
            question={year ? "What should change in this year?" : "Which year do you want to add?"}
            onSave={(values) => onSave({...values, id: year?.id})}
        >
            <FormText name="name" label="Name" autoFocus replacing={!year} />
            <PositionField
                what="year"
                siblings={years}
                ownId={year?.id}
                onPicked={(picked) => suggest(form, {name: nameAt(picked)})}
            />
        </FormScreen>
    );
}
