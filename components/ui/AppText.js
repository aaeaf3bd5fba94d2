import {StyleSheet, Text} from "react-native";
import {colours, type} from "@/components/theme";
import {drawable, isolateNames} from "@/lib/common/text";
import Announcement from "./Announcement";

const HEADINGS = ["title", "question", "heading"];

/** With `role="alert"`, a screen reader says it as it appears. */
export default function AppText({variant = "body", style, children, ...props}) {
    const heading = HEADINGS.includes(variant) && {role: "heading", "aria-level": 2};
    const parts = [children].flat().filter((part) => part !== undefined);
    const text = parts.every((part) => typeof part === "string") ? isolateNames(drawable(parts.join(""))) : null;
    return (
        <Text {...heading} {...props} style={[styles.base, styles[variant], style]}>
            {text ?? children}
            {text && props.role === "alert" ? <Announcement text={text} /> : null}
        </Text>
    );
}

const styles = StyleSheet.create({
    base: {minWidth: 0, color: colours.text, textAlign: "left"},
    ...type,
});
