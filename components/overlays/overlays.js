import Toast from "react-native-toast-message";
import {create} from "zustand";
import {getLastTouch} from "./doubleTap";

export const useOverlays = create(() => ({question: null, sheet: null}));

const TOAST_MS = {toNotice: 2500, perCharacter: 50, toAct: 4000};

let touchAtToast = null;

/** `action` is an optional {label, onPress}, such as Undo. */
export function showToast(text, action) {
    const visibilityTime = TOAST_MS.toNotice + TOAST_MS.perCharacter * text.length + (action ? TOAST_MS.toAct : 0);
    touchAtToast = getLastTouch();
    Toast.show({text1: text, props: {action}, visibilityTime});
}

export const hideToast = () => Toast.hide();

/** A toast outlives the form that showed it, but does not follow the student on: its Undo would lie over other controls. */
export const hideEarlierToast = () => getLastTouch() !== touchAtToast && hideToast();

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
