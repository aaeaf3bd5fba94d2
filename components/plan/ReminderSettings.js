import Row from "@/components/lists/Row";
import Section from "@/components/ui/Section";
import {useReminders} from "@/store/hooks";
import ReminderBanner from "./ReminderBanner";
import {REMINDER_WORDING} from "./reminderWording";

export default function ReminderSettings() {
    const reminders = useReminders();
    return (
        <>
            <Row title="Reminders" detail={REMINDER_WORDING[reminders.permission]?.status ?? "Checking…"} />
            <Section>
                <ReminderBanner {...reminders} />
            </Section>
        </>
    );
}
