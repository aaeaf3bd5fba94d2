import {StyleSheet} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Touchable from "./Touchable";

export default function Button({label, secondary, destructive, style, ...props}) {
    return (
        <Touchable
            once
            style={[styles.button, secondary && styles.secondary, destructive && styles.destructive, style]}
            {...props}
        >
            <AppText style={[styles.label, destructive && styles.warning]}>{label}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {padding: space.normal, borderRadius: radius, backgroundColor: colours.primary},
    secondary: {backgroundColor: colours.secondary},
    destructive: {borderWidth: 1, borderColor: colours.error, backgroundColor: colours.surface},
    warning: {color: colours.error},
    label: {color: colours.onPrimary, textAlign: "center", fontWeight: "500"},
});
