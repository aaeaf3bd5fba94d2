import Ionicons from "@expo/vector-icons/Ionicons";
import {DefaultTheme, ThemeProvider} from "@react-navigation/native";
import {Stack} from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import {stackOptions} from "@/components/navigation/stackOptions";
import AppFrame from "@/components/shell/AppFrame";
import {keepLight} from "@/components/shell/keepLight";
import StartFailure from "@/components/shell/StartFailure";
import {colours} from "@/components/theme";
import {launch} from "@/store/start";
import {useApp} from "@/store/state";

const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colours.ground, primary: colours.accent}};

// Not in an effect: Android mounts this layout again whenever it recreates the activity.
launch();
Ionicons.loadFont();
keepLight();
SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
    const failed = useApp((state) => state.problem !== null);
    const onboarded = useApp((state) => state.book?.settings.onboarded);

    // The splash screen stays until the gradebook has been read.
    if (onboarded === undefined && !failed) {
        return null;
    }
    return (
        <AppFrame>
            {failed ? (
                <StartFailure />
            ) : (
                <ThemeProvider value={THEME}>
                    <Stack screenOptions={stackOptions}>
                        <Stack.Protected guard={onboarded}>
                            <Stack.Screen name="(onboarded)" options={{headerShown: false}} />
                        </Stack.Protected>
                        <Stack.Protected guard={!onboarded}>
                            <Stack.Screen name="welcome" options={{title: "Welcome"}} />
                        </Stack.Protected>
                    </Stack>
                </ThemeProvider>
            )}
        </AppFrame>
    );
}
