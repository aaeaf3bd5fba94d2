import {use} from "react";
import {useController, useFormContext} from "react-hook-form";
import TextField from "../inputs/TextField";
import {SubmitContext} from "./SubmitContext";

/** The keyboard's return key moves to `next` (a field's name, or a function), or saves if there is none. */
export default function FormText({name, next, onTyped, ...props}) {
    const {setFocus} = useFormContext();
    const {field, fieldState} = useController({name});
    const submit = use(SubmitContext);

    function handleChange(text) {
        field.onChange(text);
        onTyped?.(text);
    }

    function handleReturn() {
        return typeof next === "string" ? setFocus(next) : (next ?? submit.current)();
    }

    return (
        <TextField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            enterKeyHint={next ? "next" : "done"}
            submitBehavior="submit"
            blurOnSubmit={false}
            {...props}
            onChange={handleChange}
            onSubmitEditing={handleReturn}
        />
    );
}
