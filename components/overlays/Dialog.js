import {Modal, Pressable, StyleSheet, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {useScreenChange} from "@/components/navigation/useScreenChange";
import {colours, radius, space} from "@/components/theme";
import TapGuard from "./TapGuard";

export default function Dialog({label, onClose, children}) {
    const {top, bottom} = useSafeAreaInsets();
    useScreenChange(onClose);
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
            <TapGuard style={[styles.screen, {paddingTop: top + space.large, paddingBottom: bottom + space.large}]}>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={onClose}
                />
                <View style={styles.dialog}>{children}</View>
            </TapGuard>
        </Modal>
    );
}

const styles = StyleSheet.create({
    screen: {
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: space.small,
        backgroundColor: colours.backdrop,
    },
    dialog: {
        width: "100%",
        maxWidth: 360,
        flexShrink: 1,
        overflow: "hidden",
        borderRadius: radius,
        backgroundColor: colours.surface,
    },
});
