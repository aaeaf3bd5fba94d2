import {getDefaultHeaderHeight} from "@react-navigation/elements";
import {StyleSheet, useWindowDimensions, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import {space} from "@/components/theme";
import ToastMessage from "./ToastMessage";

const CONFIG = {
    success: ({text1, props, isVisible}) => (isVisible ? <ToastMessage text={text1} action={props.action} /> : null),
};
// An action that slid into place would be a moving target.
const AT_ONCE = {type: "timing", duration: 0};

/** Just under the header: the one place that no keyboard, tab bar or pinned button takes. */
export default function ToastHost() {
    const headerHeight = getDefaultHeaderHeight(useWindowDimensions(), false, useSafeAreaInsets().top);
    return (
        <View testID="toast-host" style={[styles.layer, {top: headerHeight}]}>
            <Toast config={CONFIG} topOffset={space.small} animationConfig={AT_ONCE} swipeable={false} />
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {...StyleSheet.absoluteFillObject, overflow: "hidden", pointerEvents: "box-none"},
});
