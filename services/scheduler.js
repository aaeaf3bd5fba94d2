import {isRunningInExpoGo} from "expo";
import {Platform} from "react-native";

const CHANNEL = "study-reminders";

// Importing expo-notifications throws in Expo Go on Android, so it is loaded only where and when it is used.
const notifications = () => require("expo-notifications");

let prepared = false;

/** Once per launch, or again after a failure. */
async function prepare(Notifications) {
    if (prepared) {
        return;
    }
    // Without a handler, a reminder that falls due while the app is open is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });
    // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: "Study reminders",
        importance: Notifications.AndroidImportance.HIGH,
    });
    prepared = true;
}

export const scheduler = {
    /** "granted", "denied", "undetermined", or where reminders cannot work: "expo-go" or "browser". */
    async permission({ask = false} = {}) {
        if (Platform.OS === "android" && isRunningInExpoGo()) {
            return "expo-go";
        }
        const Notifications = notifications();
        await prepare(Notifications);
        const current = await Notifications.getPermissionsAsync();
        // Android 13 reports "denied" before it has ever asked, so `canAskAgain` is what tells the two apart.
        if (current.status === "granted" || !current.canAskAgain) {
            return current.status;
        }
        return ask ? (await Notifications.requestPermissionsAsync()).status : "undetermined";
    },

    /** Replaces the notification that has this `id`, if there is one. */
    schedule(date, {id, title, body, key}) {
        const Notifications = notifications();
        return Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {title, body, sound: true, data: {key}},
            trigger: {type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL},
        });
    },

    cancel(id) {
        return notifications().cancelScheduledNotificationAsync(id);
    },

    /** What the system lists, as {id, key}. */
    async pending() {
        const requests = await notifications().getAllScheduledNotificationsAsync();
        return requests.map(({identifier, content}) => ({id: identifier, key: content.data?.key}));
    },
};
