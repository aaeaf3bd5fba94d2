import {Linking} from "react-native";
import Button from "@/components/inputs/Button";
import Notice from "@/components/ui/Notice";
import {REMINDER_WORDING} from "./reminderWording";

export default function ReminderBanner({permission, wanted}) {
    const {advice, canFix} = REMINDER_WORDING[permission] ?? {};
    return wanted && advice ? (
        <Notice testID="reminder-banner" role="alert" text={`${advice} Your sessions are still saved.`}>
            {canFix ? <Button secondary label="Open phone settings" onPress={() => Linking.openSettings()} /> : null}
        </Notice>
    ) : null;
}
