import {useEffect, useLayoutEffect} from "react";
import {BackHandler, Keyboard, StyleSheet, View} from "react-native";
import {shieldLastTouch} from "./doubleTap";

/** Not a Modal, because iOS cannot present a confirmation while it is still dismissing another one. */
export default function SheetLayer({onClose, children}) {
    useLayoutEffect(shieldLastTouch, []);

    useEffect(() => {
        Keyboard.dismiss();
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <View aria-modal style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
            {children}
        </View>
    );
}
