import {StyleSheet, Text} from "react-native";
import {colours, type} from "@/components/theme";
import {isolateNames} from "@/lib/common/text";

const HEADINGS = ["title", "question", "heading"];

export default function AppText({variant = "body", style, children, ...props}) {
    const heading = HEADINGS.includes(variant) && {role: "heading", "aria-level": 2};
    const parts = [children].flat().filter((part) => part !== undefined);
    const content = parts.every((part) => typeof part === "string") ? isolateNames(parts.join("")) : children;
    return (
        <Text {...heading} {...props} style={[styles.base, styles[variant], style]}>
            {content}
        </Text>
    );
}

const styles = StyleSheet.create({
    base: {minWidth: 0, color: colours.text, textAlign: "left"},
    ...type,
});
