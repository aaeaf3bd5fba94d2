import {StyleSheet, View} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "./AppText";

export default function Notice({text, role, style, children, ...props}) {
    return (
        <View style={[styles.notice, style]} {...props}>
            <AppText role={role} variant="detail" style={styles.text}>
                {text}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {padding: space.medium, gap: space.small, borderRadius: radius, backgroundColor: colours.notice},
    text: {color: colours.text},
});
