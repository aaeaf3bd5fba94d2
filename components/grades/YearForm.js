import {today} from "../../lib/dates";
import {suggestYearName} from "../../lib/gradebook/defaults";
import {yearSchema} from "../../lib/schemas/gradebook";
import FormScreen from "../forms/FormScreen";
import FormText from "../forms/FormText";
import {suggest} from "../forms/suggest";
import {useSchemaForm} from "../forms/useSchemaForm";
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
