import {useEffect} from "react";
import {AccessibilityInfo, StyleSheet, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";

function Message({text}) {
    useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

    return (
        <View role="alert" testID="toast" style={styles.toast}>
            <AppText style={styles.text}>{text}</AppText>
        </View>
    );
}

const CONFIG = {success: ({text1, isVisible}) => (isVisible ? <Message text={text1} /> : null)};

/** At the top, where no keyboard covers it. Taps go through it. */
export default function ToastHost() {
    const {top} = useSafeAreaInsets();
    return (
        <View style={styles.layer}>
            <Toast config={CONFIG} topOffset={top + space.small} swipeable={false} />
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {...StyleSheet.absoluteFillObject, pointerEvents: "none"},
    toast: {
        alignSelf: "stretch",
        marginHorizontal: space.normal,
        padding: space.normal,
        borderRadius: radius,
        backgroundColor: colours.toast,
        pointerEvents: "none",
    },
    text: {color: colours.surface},
});
