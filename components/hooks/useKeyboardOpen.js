import {useEffect, useState} from "react";
import {Keyboard} from "react-native";

// Only iOS sends the first.
const EVENTS = {keyboardWillShow: true, keyboardDidShow: true, keyboardDidHide: false};

export function useKeyboardOpen() {
    const [open, setOpen] = useState(() => Keyboard.isVisible());

    useEffect(() => {
        const subscriptions = Object.entries(EVENTS).map(([event, opens]) =>
            Keyboard.addListener(event, () => setOpen(opens)),
        );
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return open;
}
