import {StyleSheet, Text} from "react-native";
import {colours, type} from "./theme";

const HEADINGS = ["title", "question", "heading"];

export default function AppText({variant = "body", style, ...props}) {
    const heading = HEADINGS.includes(variant) && {role: "heading", "aria-level": 2};
    return <Text {...heading} {...props} style={[styles.base, styles[variant], style]} />;
}

const styles = StyleSheet.create({
    base: {color: colours.text, textAlign: "left"},
    ...type,
});
