import {memo, useCallback, useEffect} from "react";
import {useController} from "react-hook-form";
import {View} from "react-native";
import {useReveal} from "@/components/hooks/useReveal";

// Saving runs every field again.
const UnlessSame = memo(function UnlessSame({as: Input, ...props}) {
    return <Input {...props} />;
});

/** Binds any input that takes `value` and `onChange` to the form. `onPicked` hears of the student's choices. */
export default function FormField({name, onPicked, ...props}) {
    const {
        field: {value, onChange},
        fieldState: {error},
    } = useController({name});
    const [frame, reveal] = useReveal();

    // A text field with an error gets the focus, which brings it into view. These inputs cannot take the focus.
    useEffect(() => error && reveal(), [error, reveal]);

    const handleChange = useCallback(
        (picked) => {
            onChange(picked);
            onPicked?.(picked);
        },
        [onChange, onPicked],
    );

    return (
        <View {...frame}>
            <UnlessSame {...props} value={value} error={error?.message} onChange={handleChange} />
        </View>
    );
}
