import {useLayoutEffect} from "react";
import {StyleSheet, View} from "react-native";
import {noteTouch, shieldLastTouch} from "./doubleTap";
import TapShield from "./TapShield";

/** Fills a window, the app's or a modal's, and keeps double taps in it to one action. */
export default function TapGuard({style, children}) {
    // A modal opens under the finger that asked for it, and its closing uncovers the screen.
    useLayoutEffect(() => {
        shieldLastTouch();
        return shieldLastTouch;
    }, []);

    return (
        <View style={styles.window}>
            <View style={[styles.window, style]} onStartShouldSetResponderCapture={noteTouch}>
                {children}
            </View>
            <TapShield />
        </View>
    );
}

const styles = StyleSheet.create({
    window: {flex: 1, overflow: "hidden"},
});
