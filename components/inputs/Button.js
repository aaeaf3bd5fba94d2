import {StyleSheet} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Touchable from "./Touchable";

export default function Button({label, secondary, style, ...props}) {
    return (
        <Touchable style={[styles.button, secondary && styles.secondary, style]} {...props}>
            <AppText style={styles.label}>{label}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {padding: space.normal, borderRadius: radius, backgroundColor: colours.primary},
    secondary: {backgroundColor: colours.secondary},
    label: {color: colours.onPrimary, textAlign: "center", fontWeight: "500"},
});
