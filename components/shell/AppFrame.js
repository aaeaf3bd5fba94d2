import {StatusBar} from "expo-status-bar";
import {StyleSheet, View} from "react-native";
import {GestureHandlerRootView} from "react-native-gesture-handler";
import {useOpenScreens} from "@/components/navigation/openScreens";
import ConfirmHost from "@/components/overlays/ConfirmHost";
import SheetHost from "@/components/overlays/SheetHost";
import ToastHost from "@/components/overlays/ToastHost";
import {colours, columnWidth} from "@/components/theme";

export default function AppFrame({children}) {
    useOpenScreens();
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
