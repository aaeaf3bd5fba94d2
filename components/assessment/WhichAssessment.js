import {use} from "react";
import {useFormContext} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import {ReturnKeyContext} from "@/components/forms/ReturnKeyContext";
import Choice from "@/components/inputs/Choice";
import Select from "@/components/inputs/Select";
import {isBlank} from "@/lib/common/typed";

const MOST_IN_VIEW = 4;

/** Lets a mark go to one of the `pending` assessments in place of a new one. */
export default function WhichAssessment({pending, onPicked}) {
    const {getValues} = useFormContext();
    const {inputs} = use(ReturnKeyContext);
    const options = [{value: null, label: "A new one"}, ...pending.map(({id, name}) => ({value: id, label: name}))];

    function handlePicked(id) {
        onPicked(id);
        if (isBlank(getValues("mark"))) {
            inputs.get("mark").focus();
        }
    }

    return (
        <FormField
            as={pending.length > MOST_IN_VIEW ? Select : Choice}
            name="id"
            label="Which assessment?"
            options={options}
            onPicked={handlePicked}
        />
    );
}
