import {Linking, Platform} from "react-native";
import Button from "@/components/inputs/Button";
import {showToast} from "@/components/overlays/overlays";
import Notice from "@/components/ui/Notice";

const ANDROID_12 = 31;

function handleOpen() {
    Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(() =>
        showToast("Could not open it. Search your phone’s settings for “Alarms & reminders”."),
    );
}

/** expo-notifications does not say whether the permission is on, so the way to it is always offered. */
export default function ExactAlarmHint() {
    return Platform.Version >= ANDROID_12 ? (
        <Notice text="Android can deliver a reminder up to an hour late, unless this app is allowed under “Alarms & reminders”.">
            <Button secondary label="Open Alarms & reminders" onPress={handleOpen} />
        </Notice>
    ) : null;
}
