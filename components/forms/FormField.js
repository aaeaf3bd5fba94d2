import {useEffect} from "react";
import {useController} from "react-hook-form";
import {View} from "react-native";
import {useReveal} from "@/components/hooks/useReveal";

/** Binds any input that takes `value` and `onChange` to the form. `onPicked` hears of the student's choices. */
export default function FormField({as: Input, name, onPicked, ...props}) {
    const {
        field,
        fieldState: {error},
    } = useController({name});
    const [frame, reveal] = useReveal();

    // A text field with an error gets the focus, which brings it into view. These inputs cannot take the focus.
    useEffect(() => error && reveal(), [error, reveal]);

    function handleChange(value) {
        field.onChange(value);
        onPicked?.(value);
    }

    return (
        <View {...frame}>
            <Input {...props} value={field.value} error={error?.message} onChange={handleChange} />
        </View>
    );
}
