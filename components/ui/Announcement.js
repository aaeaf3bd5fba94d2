import {useEffect} from "react";
import {AccessibilityInfo} from "react-native";

/** Has a phone's screen reader say `text` when it appears or changes. A browser's does that for `role="alert"`. */
export default function Announcement({text}) {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
    return null;
}
