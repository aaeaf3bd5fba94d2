import {useCallback} from "react";
import {useController} from "react-hook-form";

/** One field of the form. `onChange` also tells `onChanged`, and keeps its identity, as saving runs every field again. */
export function useField(name, onChanged) {
    const {
        field: {value, ref, onChange},
        fieldState: {error},
    } = useController({name});

    const handleChange = useCallback(
        (next) => {
            onChange(next);
            onChanged?.(next);
        },
        [onChange, onChanged],
    );

    return {value, error, ref, onChange: handleChange};
}
