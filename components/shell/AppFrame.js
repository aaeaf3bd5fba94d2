import * as SplashScreen from "expo-splash-screen";
import {StatusBar} from "expo-status-bar";
import {useEffect} from "react";
import {StyleSheet, View} from "react-native";
import {GestureHandlerRootView} from "react-native-gesture-handler";
import {useOpenScreens} from "@/components/navigation/openScreens";
import {useScreenChange} from "@/components/navigation/useScreenChange";
import ConfirmHost from "@/components/overlays/ConfirmHost";
import {shieldLastTouch} from "@/components/overlays/doubleTap";
import {hideEarlierToast} from "@/components/overlays/overlays";
import SheetHost from "@/components/overlays/SheetHost";
import TapGuard from "@/components/overlays/TapGuard";
import {colours, columnWidth} from "@/components/theme";
import ErrorBoundary from "@/components/ui/ErrorBoundary";

/** What every screen sits in. It takes over from the splash screen. */
export default function AppFrame({children}) {
    useOpenScreens();
    useScreenChange(shieldLastTouch);
    useScreenChange(hideEarlierToast);
    useEffect(() => SplashScreen.hide(), []);

    return (
        <GestureHandlerRootView style={styles.ground}>
            <StatusBar style="dark" />
            <TapGuard style={styles.centred}>
                <View style={styles.column}>
                    <ErrorBoundary>
                        <SheetHost>{children}</SheetHost>
                        <ConfirmHost />
                    </ErrorBoundary>
                </View>
            </TapGuard>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    ground: {flex: 1, backgroundColor: colours.ground},
    centred: {alignItems: "center"},
    column: {flex: 1, width: "100%", maxWidth: columnWidth, overflow: "hidden"},
});
