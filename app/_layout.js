import {DefaultTheme, ThemeProvider} from "@react-navigation/native";
import {Stack} from "expo-router";
import {useDeferredValue, useEffect} from "react";
import AppFrame from "../components/AppFrame";
import StartFailure from "../components/StartFailure";
import {stackOptions} from "../components/stackOptions";
import {colours} from "../components/theme";
import {screenLayout} from "../store/screenLayout";
import {start} from "../store/start";
import {useApp} from "../store/state";

export const unstable_settings = {anchor: "(tabs)"};

const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colours.ground, primary: colours.accent}};

const TITLES = {
    "year/create": "Add year",
    "year/[id]/edit": "Edit year",
    "semester/create": "Add semester",
    "semester/[id]/edit": "Edit semester",
    "subject/create": "Add subject",
    "subject/[id]/edit": "Edit subject",
    "subject/[id]/notes": "Notes",
    "assessment/create": "Add assessment",
    "assessment/[id]/edit": "Edit assessment",
    "report-card": "Past report card",
    "plan/create": "Study plan",
    "session/create": "Add session",
    "session/[id]/edit": "Edit session",
    "note/create": "Add note",
    "note/[id]/edit": "Note",
    erase: "Erase all data",
    "+not-found": "Not found",
};

export default function RootLayout() {
    const problem = useApp((state) => state.problem);
    const onboarded = useApp((state) => state.book?.settings.onboarded ?? state.onboardedAtStart);
    // Deferred work is done in slices, which lets the database's answers through in between.
    const opened = useDeferredValue(onboarded !== null);

    useEffect(() => {
        start();
    }, []);

    if (problem) {
        return <StartFailure problem={problem} />;
    }
    if (!opened) {
        return null;
    }
    return (
        <ThemeProvider value={THEME}>
            <AppFrame>
                <Stack screenLayout={screenLayout} screenOptions={stackOptions}>
                    <Stack.Protected guard={onboarded}>
                        <Stack.Screen name="(tabs)" options={{headerShown: false, title: "Home"}} />
                        {Object.entries(TITLES).map(([name, title]) => (
                            <Stack.Screen key={name} name={name} options={{title}} />
                        ))}
                    </Stack.Protected>
                    <Stack.Protected guard={!onboarded}>
                        <Stack.Screen name="welcome" options={{title: "Welcome"}} />
                    </Stack.Protected>
                </Stack>
            </AppFrame>
        </ThemeProvider>
    );
}
