import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "./AppText";

/** Content with the page's margins and even gaps. */
export default function Section({heading, children, style, ...props}) {
    return (
        <View style={[styles.section, style]} {...props}>
            {heading ? <AppText variant="heading">{heading}</AppText> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {padding: space.normal, gap: space.medium},
});
