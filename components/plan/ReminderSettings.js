import Row from "@/components/lists/Row";
import Section from "@/components/ui/Section";
import {useReminders} from "@/store/state";
import ExactAlarmHint from "./ExactAlarmHint";
import ReminderBanner from "./ReminderBanner";
import {REMINDER_WORDING} from "./reminderWording";

export default function ReminderSettings() {
    const {permission} = useReminders();
    return (
        <>
            <Row title="Reminders" detail={REMINDER_WORDING[permission]?.status ?? "Checking…"} />
            <Section>
                <ReminderBanner />
                {permission === "granted" ? <ExactAlarmHint /> : null}
            </Section>
        </>
    );
}
