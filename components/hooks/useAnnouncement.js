import {useEffect} from "react";
import {AccessibilityInfo} from "react-native";

/** Has a phone's screen reader say `text` when it appears or changes. A browser's does that for `role="alert"`. */
export function useAnnouncement(text) {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
