import {DefaultTheme, ThemeProvider} from "@react-navigation/native";
import {Stack} from "expo-router";
import {useEffect} from "react";
import {stackOptions} from "@/components/navigation/stackOptions";
import AppFrame from "@/components/shell/AppFrame";
import StartFailure from "@/components/shell/StartFailure";
import {colours} from "@/components/theme";
import {start} from "@/store/start";
import {useApp} from "@/store/state";

const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colours.ground, primary: colours.accent}};

export default function RootLayout() {
    const problem = useApp((state) => state.problem);
    const onboarded = useApp((state) => state.book?.settings.onboarded);

    useEffect(() => {
        start();
    }, []);

    if (problem) {
        return <StartFailure problem={problem} />;
    }
    // The splash screen stays until the gradebook has been read.
    if (onboarded === undefined) {
        return null;
    }
    return (
        <ThemeProvider value={THEME}>
            <AppFrame>
                <Stack screenOptions={stackOptions}>
                    <Stack.Protected guard={onboarded}>
                        <Stack.Screen name="(onboarded)" options={{headerShown: false}} />
                    </Stack.Protected>
                    <Stack.Protected guard={!onboarded}>
                        <Stack.Screen name="welcome" options={{title: "Welcome"}} />
                    </Stack.Protected>
                </Stack>
            </AppFrame>
        </ThemeProvider>
    );
}
