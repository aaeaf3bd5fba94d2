import * as SplashScreen from "expo-splash-screen";
import {openRepository} from "@/database/open";
import {syncReminders} from "./reminders";
import {useApp} from "./state";

SplashScreen.preventAutoHideAsync();

export async function start() {
    try {
        const repository = await openRepository();
        useApp.setState({repository, book: await repository.loadGradebook()});
        syncReminders();
    } catch (error) {
        useApp.setState({problem: ["newer", "in-use"].includes(error.kind) ? error.kind : "unreadable"});
    }
    SplashScreen.hideAsync();
}
