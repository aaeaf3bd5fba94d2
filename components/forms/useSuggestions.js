import {useRef} from "react";

/**
 * For fields that follow others until the student sets them. Gives `suggest(values)`, which fills in those that still
 * follow, and `settle(name)`, for when the student sets one.
 */
export function useSuggestions(form) {
    const settled = useRef(new Set()).current;
    return {
        settle: (name) => settled.add(name),
        suggest(values) {
            Object.entries(values)
                .filter(([name]) => !settled.has(name))
                .forEach(([name, value]) => form.setValue(name, value));
        },
    };
}
