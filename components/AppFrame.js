import {StatusBar} from "expo-status-bar";
import {StyleSheet, View} from "react-native";
import {GestureHandlerRootView} from "react-native-gesture-handler";
import ConfirmHost from "./overlays/ConfirmHost";
import SheetHost from "./overlays/SheetHost";
import ToastHost from "./overlays/ToastHost";
import {colours, columnWidth} from "./theme";

export default function AppFrame({children}) {
    return (
        <GestureHandlerRootView style={styles.ground}>
            <StatusBar style="dark" />
            <View style={styles.column}>
                <SheetHost>{children}</SheetHost>
                <ConfirmHost />
                <ToastHost />
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    ground: {flex: 1, alignItems: "center", backgroundColor: colours.ground},
    column: {flex: 1, width: "100%", maxWidth: columnWidth, overflow: "hidden"},
});
