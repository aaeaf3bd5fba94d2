import {use, useCallback} from "react";
import {useController} from "react-hook-form";
import TextField from "@/components/inputs/TextField";
import {ReturnKeyContext} from "./ReturnKeyContext";

/** The keyboard's return key moves to `next` (a field's name, or a function), or saves if there is none. */
export default function FormText({name, next, onTyped, ...props}) {
    const {
        field: {value, ref, onChange},
        fieldState: {error},
    } = useController({name});
    const returnKey = use(ReturnKeyContext);

    // These keep their identity, as saving runs every field again.
    const register = useCallback(
        (input) => {
            ref(input);
            returnKey.inputs.set(name, input);
        },
        [ref, returnKey, name],
    );

    const handleChange = useCallback(
        (text) => {
            onChange(text);
            onTyped?.(text);
        },
        [onChange, onTyped],
    );

    const handleReturn = useCallback(
        () => (typeof next === "string" ? returnKey.inputs.get(next)?.focus() : (next ?? returnKey.submit)()),
        [next, returnKey],
    );

    return (
        <TextField
            ref={register}
            value={value}
            error={error?.message}
            enterKeyHint={next ? "next" : "done"}
            submitBehavior="submit"
            blurOnSubmit={false}
            {...props}
            onChange={handleChange}
            onSubmitEditing={handleReturn}
        />
    );
}
