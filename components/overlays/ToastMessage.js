import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {hideToast} from "./overlays";

/** The `action` is at the top left, away from a second tap: a row's plus is on the right, and Save was lower down. */
export default function ToastMessage({text, action}) {
    function handleAction() {
        hideToast();
        action.onPress();
    }

    return (
        <View style={styles.toast}>
            {action ? (
                <Touchable style={styles.action} onPress={handleAction}>
                    <AppText variant="strong" style={styles.actionLabel}>
                        {action.label}
                    </AppText>
                </Touchable>
            ) : null}
            <View testID="toast" role="alert" style={[styles.message, action && styles.afterAction]}>
                <AppText style={styles.text}>{text}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {flexDirection: "row", borderRadius: radius, backgroundColor: colours.toast},
    message: {flex: 1, paddingVertical: space.medium, paddingHorizontal: space.normal},
    afterAction: {paddingLeft: 0},
    text: {color: colours.surface},
    action: {alignSelf: "flex-start", paddingVertical: space.medium, paddingHorizontal: space.normal},
    actionLabel: {color: colours.secondary},
});
