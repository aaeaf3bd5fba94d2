import Toast from "react-native-toast-message";
import {create} from "zustand";

export const useOverlays = create(() => ({question: null, sheet: null}));

const READING_MS_PER_CHARACTER = 50;

export function showToast(text) {
    Toast.show({text1: text, visibilityTime: 2500 + READING_MS_PER_CHARACTER * text.length});
}

/** Asks {title, text, confirmLabel, cancelLabel} in a dialog, and gives the answer. */
export function confirm(question) {
    return new Promise((resolve) => useOverlays.setState({question: {...question, resolve}}));
}

/** Opens the bottom sheet with {title, detail, actions}. An action is {icon, label, onPress, inPlace}. */
export function showSheet(sheet) {
    useOverlays.setState({sheet});
}
