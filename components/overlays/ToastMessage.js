import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {hideToast} from "./overlays";

/** Taps go through all of it but its `action`. */
export default function ToastMessage({text, action}) {
    function handleAction() {
        hideToast();
        action.onPress();
    }

    return (
        <View style={styles.toast}>
            <View testID="toast" style={styles.message}>
                <AppText role="alert" style={styles.text}>
                    {text}
                </AppText>
            </View>
            {action ? (
                <Touchable style={styles.action} onPress={handleAction}>
                    <AppText variant="strong" style={styles.actionLabel}>
                        {action.label}
                    </AppText>
                </Touchable>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        alignSelf: "stretch",
        flexDirection: "row",
        marginHorizontal: space.normal,
        borderRadius: radius,
        backgroundColor: colours.toast,
        pointerEvents: "box-none",
    },
    message: {flex: 1, paddingVertical: space.medium, paddingHorizontal: space.normal, pointerEvents: "none"},
    text: {color: colours.surface},
    action: {paddingHorizontal: space.normal},
    actionLabel: {color: colours.secondary},
});
