import FormField from "@/components/forms/FormField";
import Select from "@/components/inputs/Select";
import {positionChoices} from "@/lib/schoolYear/suggestions";

/** Where a year or a semester (`what`) goes among the `others`, if there is a choice. */
export default function PositionField({what, others, onPicked}) {
    const options = positionChoices(others);
    const hint = `Your trend runs from the first ${what} to the last.`;
    return options.length > 1 ? (
        <FormField as={Select} name="order" label="Position" hint={hint} options={options} onPicked={onPicked} />
    ) : null;
}
