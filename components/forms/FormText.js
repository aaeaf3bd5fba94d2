import {use} from "react";
import {useController} from "react-hook-form";
import TextField from "@/components/inputs/TextField";
import {ReturnKeyContext} from "./ReturnKeyContext";

/** The keyboard's return key moves to `next` (a field's name, or a function), or saves if there is none. */
export default function FormText({name, next, onTyped, ...props}) {
    const {field, fieldState} = useController({name});
    const returnKey = use(ReturnKeyContext);

    function register(input) {
        field.ref(input);
        returnKey.inputs.set(name, input);
    }

    function handleChange(text) {
        field.onChange(text);
        onTyped?.(text);
    }

    function handleReturn() {
        return typeof next === "string" ? returnKey.inputs.get(next)?.focus() : (next ?? returnKey.submit)();
    }

    return (
        <TextField
            ref={register}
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
