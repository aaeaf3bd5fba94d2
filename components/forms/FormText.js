import {use, useCallback} from "react";
import TextField from "@/components/inputs/TextField";
import {ReturnKeyContext} from "./ReturnKeyContext";
import {useField} from "./useField";

/** The keyboard's return key moves to `next` (a field's name, or a function), or saves if there is none. */
export default function FormText({name, next, onTyped, ...props}) {
    const {value, error, ref, onChange} = useField(name, onTyped);
    const returnKey = use(ReturnKeyContext);

    // These keep their identity, as saving runs every field again.
    const register = useCallback(
        (input) => {
            ref(input);
            returnKey.inputs.set(name, input);
        },
        [ref, returnKey, name],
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
            onChange={onChange}
            onSubmitEditing={handleReturn}
        />
    );
}
