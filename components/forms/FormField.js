import {useController} from "react-hook-form";

/** Binds any input that takes `value` and `onChange` to the form. `onPicked` hears of the student's choices. */
export default function FormField({as: Input, name, onPicked, ...props}) {
    const {field, fieldState} = useController({name});

    function handleChange(value) {
        field.onChange(value);
        onPicked?.(value);
    }

    return <Input {...props} value={field.value} error={fieldState.error?.message} onChange={handleChange} />;
}
