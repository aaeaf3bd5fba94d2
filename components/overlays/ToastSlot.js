import {useIsFocused} from "@react-navigation/native";
import {createContext, use, useLayoutEffect} from "react";
import {Keyboard, StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import {useOverlays} from "./overlays";
import ToastMessage from "./ToastMessage";

/** Tells the ToastScreen around a slot whether it has one. */
export const HasSlotContext = createContext(null);

const closeKeyboard = () => Keyboard.isVisible() && Keyboard.dismiss();

/**
 * Where the front screen shows the toast. It takes room of its own, from the bottom of what scrolls, so it covers
 * nothing and no row moves. Unless the slot stays `aboveKeyboard`, a toast closes the keyboard that would hide it.
 */
export default function ToastSlot({aboveKeyboard, inset = 0}) {
    const focused = useIsFocused();
    const toast = useOverlays((state) => (focused ? state.toast : null));
    const setHasSlot = use(HasSlotContext);

    useLayoutEffect(() => {
        setHasSlot?.(true);
        return () => setHasSlot?.(false);
    }, [setHasSlot]);

    return toast ? (
        <View
            testID="toast-slot"
            style={[styles.slot, {marginBottom: inset}]}
            onLayout={aboveKeyboard ? undefined : closeKeyboard}
        >
            <ToastMessage {...toast} />
        </View>
    ) : null;
}

const styles = StyleSheet.create({
    slot: {paddingVertical: space.small, paddingHorizontal: space.normal},
});
