import {positionChoices} from "../../lib/gradebook/defaults";
import FormField from "../forms/FormField";
import Select from "../inputs/Select";

/** Where a year or a semester (`what`) goes among its siblings, if there is a choice. */
export default function PositionField({what, siblings, ownId, onPicked}) {
    const options = positionChoices(siblings, ownId);
    const hint = `Your trend runs from the first ${what} to the last.`;
    return options.length > 1 ? (
        <FormField as={Select} name="order" label="Position" hint={hint} options={options} onPicked={onPicked} />
    ) : null;
}
