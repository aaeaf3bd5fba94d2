import * as SplashScreen from "expo-splash-screen";
import {openRepository} from "../database/open";
import {syncReminders} from "./reminders";
import {useApp} from "./state";

// Reminders are topped up once Home has had the database to itself.
const HOME_FIRST_MS = 300;

SplashScreen.preventAutoHideAsync();

export async function start() {
    try {
        const repository = await openRepository();
        const {onboarded} = await repository.loadSettings();
        useApp.setState({repository, onboardedAtStart: onboarded});
        useApp.setState({book: await repository.loadGradebook()});
        setTimeout(syncReminders, HOME_FIRST_MS);
    } catch (error) {
        useApp.setState({problem: ["newer", "in-use"].includes(error.kind) ? error.kind : "unreadable"});
    }
    SplashScreen.hideAsync();
}
