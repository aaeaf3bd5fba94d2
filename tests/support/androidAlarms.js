const {parseTrigger} = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");

const HOUR = 3600000;

/**
 * expo-notifications as ExpoSchedulingDelegate.kt has it. The library's stored `list` is apart from the system's
 * `alarms`, both go by identifier, and an alarm is exact only if that was allowed when it was set.
 */
export const android = {
    reset({exactAllowed = true} = {}) {
        Object.assign(android, {exactAllowed, list: new Map(), alarms: new Map(), delivered: []});
    },
    forceStop: () => android.alarms.clear(),
    /** Moves the clock on. An inexact alarm comes as late as it may. */
    passTimeTo(moment) {
        jest.setSystemTime(moment);
        for (const [identifier, {timestamp, exact}] of android.alarms) {
            if (timestamp + (exact ? 0 : HOUR) <= moment) {
                android.delivered.push(android.list.get(identifier).content.body);
                forget(identifier);
            }
        }
    },
};

function forget(identifier) {
    android.alarms.delete(identifier);
    android.list.delete(identifier);
}

export const notificationsModule = {
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    getPermissionsAsync: async () => ({status: "granted", canAskAgain: true}),
    async scheduleNotificationAsync({identifier = crypto.randomUUID(), content, trigger}) {
        const {timestamp} = parseTrigger(trigger);
        if (timestamp < Date.now()) {
            forget(identifier);
        } else {
            android.list.set(identifier, {identifier, content});
            android.alarms.set(identifier, {timestamp, exact: android.exactAllowed});
        }
        return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => forget(identifier),
    getAllScheduledNotificationsAsync: async () => [...android.list.values()],
};
