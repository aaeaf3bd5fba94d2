import {StyleSheet, View} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";

/** A field's frame: the label set into the top border, and the error or the hint underneath. */
export default function Outline({label, error, errorElsewhere, hint, active, children, ...props}) {
    return (
        <View {...props}>
            <AppText aria-hidden variant="detail" style={styles.label}>
                {label}
            </AppText>
            <View style={[styles.box, active && styles.active, error && styles.wrong]}>{children}</View>
            {error && !errorElsewhere ? (
                <AppText role="alert" variant="error" style={styles.below}>
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? (
                <AppText variant="detail" style={styles.below}>
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    label: {
        zIndex: 1,
        alignSelf: "flex-start",
        marginHorizontal: space.small,
        marginBottom: -space.small,
        paddingHorizontal: space.tiny,
        color: colours.text,
        backgroundColor: colours.ground,
    },
    box: {padding: 1, borderWidth: 1, borderColor: colours.outline, borderRadius: radius},
    active: {padding: 0, borderWidth: 2, borderColor: colours.accent},
    wrong: {borderColor: colours.error},
    below: {marginTop: space.tiny},
});
