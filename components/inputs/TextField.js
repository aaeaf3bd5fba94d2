import {useState} from "react";
import {StyleSheet, TextInput} from "react-native";
import {useReveal} from "@/components/hooks/useReveal";
import {colours, space, touchSize, type} from "@/components/theme";
import Outline from "./Outline";
import {selectOnFocus} from "./selectOnFocus";

/** A `replacing` field selects its text on focus, so that typing replaces a default. */
export default function TextField({
    label,
    error,
    errorElsewhere,
    hint,
    style,
    numeric,
    replacing = numeric,
    onChange,
    ...props
}) {
    const [active, setActive] = useState(false);
    const [frame, reveal] = useReveal();

    function handleFocus() {
        setActive(true);
        reveal();
    }

    return (
        <Outline
            {...frame}
            label={label}
            error={error}
            errorElsewhere={errorElsewhere}
            hint={hint}
            active={active}
            style={style}
        >
            <TextInput
                aria-label={label}
                inputMode={numeric ? "decimal" : undefined}
                autoComplete="off"
                placeholderTextColor={colours.quiet}
                style={styles.input}
                {...props}
                onChangeText={onChange}
                {...(replacing ? selectOnFocus(handleFocus) : {onFocus: handleFocus})}
                onBlur={() => setActive(false)}
            />
        </Outline>
    );
}

const styles = StyleSheet.create({
    // The frame shows the focus, in place of the browser's outline.
    input: {
        ...type.body,
        minHeight: touchSize,
        padding: space.medium,
        color: colours.text,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
});
