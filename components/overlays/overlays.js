import Toast from "react-native-toast-message";
import {create} from "zustand";

export const useOverlays = create(() => ({question: null, sheet: null}));

const TOAST_MS = {toNotice: 2500, perCharacter: 50, toAct: 4000};

/** `action` is an optional {label, onPress}, such as Undo. */
export function showToast(text, action) {
    const visibilityTime = TOAST_MS.toNotice + TOAST_MS.perCharacter * text.length + (action ? TOAST_MS.toAct : 0);
    Toast.show({text1: text, props: {action}, visibilityTime});
}

export const hideToast = () => Toast.hide();

/** Asks {title, text, confirmLabel, cancelLabel, destructive} in a dialog, and gives the answer. */
export function confirm(question) {
    useOverlays.getState().question?.resolve(false);
    return new Promise((resolve) => useOverlays.setState({question: {...question, resolve}}));
}

/** Opens the bottom sheet with {title, detail, actions}. An action is {icon, label, onPress, inPlace}. */
export function showSheet(sheet) {
    useOverlays.setState({sheet});
}

export function closeOverlays() {
    useOverlays.getState().question?.resolve(false);
    useOverlays.setState({question: null, sheet: null});
}
