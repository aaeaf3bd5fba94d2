import {createContext, use, useCallback, useRef} from "react";

export const RevealContext = createContext(() => {});

/** Props for a view, and a function that scrolls it clear of the keyboard inside a KeyboardScroll. */
export function useReveal() {
    const reveal = use(RevealContext);
    const ref = useRef(null);
    return [{ref, collapsable: false}, useCallback(() => reveal(ref), [reveal])];
}
