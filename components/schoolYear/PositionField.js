import FormField from "@/components/forms/FormField";
import Select from "@/components/inputs/Select";
import {positionChoices} from "@/lib/gradebook/defaults";

/** Where a year or a semester (`what`) goes among its siblings, if there is a choice. */
export default function PositionField({what, siblings, ownId, onPicked}) {
    const options = positionChoices(siblings, ownId);
    const hint = `Your trend runs from the first ${what} to the last.`;
    return options.length > 1 ? (
        <FormField as={Select} name="order" label="Position" hint={hint} options={options} onPicked={onPicked} />
    ) : null;
}
