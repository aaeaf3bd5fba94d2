import pLimit from "p-limit";
import {useEffect} from "react";
import {AppState} from "react-native";
import {toMinute} from "@/lib/common/dates";
import {changeSettings} from "@/lib/gradebook/edits";
import {nearestReminders} from "@/lib/plan/reminders";
import {scheduler} from "@/services/scheduler";
import {editing} from "./editing";
import {useApp} from "./state";

// Before first run, and after an erase, the database must stay empty.
const storeEnabled = editing((book, remindersEnabled) =>
    book.settings.onboarded ? changeSettings(book, {remindersEnabled}) : book,
);
const inTurn = pLimit(1);

/** Compares with what the system holds, not with stored ids, so a crash between a save and this leaves no stray. */
async function schedule(reminders) {
    const wantedKeys = new Set(reminders.map(({content}) => content.key));
    const idsByKey = new Map();
    for (const {id, key} of await scheduler.pending()) {
        if (wantedKeys.has(key) && !idsByKey.has(key)) {
            idsByKey.set(key, id);
        } else {
            await scheduler.cancel(id);
        }
    }
    const idsBySession = {};
    for (const {sessionId, date, content} of reminders) {
        idsBySession[sessionId] = idsByKey.get(content.key) ?? (await scheduler.schedule(date, content));
    }
    return idsBySession;
}

async function reconcile(ask) {
    const {repository} = useApp.getState();
    const permission = await scheduler.permission({ask});
    const granted = permission === "granted";
    const now = new Date();
    const sessions = await repository.listSessionsToRemind(toMinute(now));
    if (!["browser", "expo-go"].includes(permission)) {
        await repository.storeNotificationIds(await schedule(granted ? nearestReminders(sessions, now) : []));
    }
    if (useApp.getState().book.settings.remindersEnabled !== granted) {
        await storeEnabled(granted);
    }
    return {permission, wanted: sessions.length > 0};
}

/**
 * Brings the scheduled reminders in line with the database. Saves do not wait for it, and it never throws: a failure
 * shows in the banner, and the next run makes up for it.
 */
export function syncReminders({ask = false} = {}) {
    return inTurn(async () => {
        const reminders = await reconcile(ask).catch(() => ({permission: "failed", wanted: true}));
        useApp.setState({reminders});
    });
}

/** Tops reminders up on return to the foreground, which also notices a permission granted meanwhile. */
export function useReminderUpkeep() {
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) => state === "active" && syncReminders());
        return () => subscription.remove();
    }, []);
}
