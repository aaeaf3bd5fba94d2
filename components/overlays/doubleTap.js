import {useLayoutEffect, useRef} from "react";
import {create} from "zustand";

// The second tap of a double tap lands on whatever the first one brought under the finger. So when a tap changes what
// is there, TapShield covers that one spot for a moment. Controls that stay, such as steppers, never raise it.

// Android's own limit for a double tap.
const SHIELD_MS = 300;

// A change that comes later than this after a touch is not that touch's doing.
const CAUSE_MS = 1000;

export const useShield = create(() => ({spot: null}));

let lastTouch = null;
let lowering;

/** A responder callback that only watches. */
export function noteTouch({nativeEvent: {pageX, pageY}}) {
    lastTouch = {x: pageX, y: pageY, time: Date.now()};
    return false;
}

export const getLastTouch = () => lastTouch;

export function shieldLastTouch() {
    if (lastTouch && Math.abs(Date.now() - lastTouch.time) < CAUSE_MS) {
        useShield.setState({spot: lastTouch});
        clearTimeout(lowering);
        lowering = setTimeout(() => useShield.setState({spot: null}), SHIELD_MS);
    }
}

/** Wraps a control's `onPress`. The shield goes up if the press takes the control away, and always with `once`. */
export function useShieldedPress(onPress, once) {
    const pressedBy = useRef(null);

    useLayoutEffect(
        () => () => {
            if (pressedBy.current === lastTouch) {
                shieldLastTouch();
            }
        },
        [],
    );

    return (event) => {
        pressedBy.current = lastTouch;
        if (once) {
            shieldLastTouch();
        }
        return onPress?.(event);
    };
}
