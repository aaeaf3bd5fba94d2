import {today} from "../../lib/dates";
import {positionChoices, suggestYearName} from "../../lib/gradebook/defaults";
import {yearSchema} from "../../lib/schemas/gradebook";
import FormField from "../forms/FormField";
import FormScreen from "../forms/FormScreen";
import FormText from "../forms/FormText";
import {suggest} from "../forms/suggest";
import {useSchemaForm} from "../forms/useSchemaForm";
import Select from "../inputs/Select";

export default function YearForm({years, year, onSave}) {
    const nameAt = (order) => year?.name ?? suggestYearName(years, order, today());
    const order = year?.order ?? years.length + 1;
    const form = useSchemaForm(yearSchema, {name: nameAt(order), order});
    const positions = positionChoices(years, year?.id);

    return (
        <FormScreen
            form={form}
            question={year ? "What should change in this year?" : "Which year do you want to add?"}
            onSave={(values) => onSave({...values, id: year?.id})}
        >
            <FormText name="name" label="Name" autoFocus replacing={!year} />
            {positions.length > 1 ? (
                <FormField
                    as={Select}
                    name="order"
                    label="Position"
                    hint="Your trend runs from the first year to the last."
                    options={positions}
                    onPicked={(picked) => suggest(form, {name: nameAt(picked)})}
                />
            ) : null}
        </FormScreen>
    );
}
