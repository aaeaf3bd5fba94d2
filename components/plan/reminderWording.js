/** For each permission: its `status` in Settings, and the banner's `advice` where reminders cannot arrive. */
export const REMINDER_WORDING = {
    granted: {status: "Allowed"},
    undetermined: {status: "Not allowed yet", advice: "To get reminders, allow notifications for this app."},
    denied: {
        status: "Not allowed",
        advice: "Notifications are off. To get reminders, allow notifications for this app in your phone’s settings.",
    },
    browser: {
        status: "Not available in a browser",
        advice: "A browser cannot schedule reminders. To get them, use the phone app and allow notifications.",
    },
    "expo-go": {
        status: "Not available in Expo Go",
        advice: "Reminders need an installed build of the app, not Expo Go.",
    },
    failed: {
        status: "Could not be set",
        advice: "Reminders could not be set. The app tries again the next time you open it.",
    },
};
