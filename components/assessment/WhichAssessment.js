import {useFormContext} from "react-hook-form";
import Choice from "@/components/inputs/Choice";
import Select from "@/components/inputs/Select";

const MOST_IN_VIEW = 4;

/** Lets a mark go to one of the `pending` assessments in place of a new one. `onChange` also gets the typed mark. */
export default function WhichAssessment({pending, value, onChange}) {
    const {getValues} = useFormContext();
    const options = [{value: null, label: "A new one"}, ...pending.map(({id, name}) => ({value: id, label: name}))];
    const Input = pending.length > MOST_IN_VIEW ? Select : Choice;

    return (
        <Input
            label="Which assessment?"
            options={options}
            value={value}
            onChange={(id) => onChange(id, getValues("mark"))}
        />
    );
}
