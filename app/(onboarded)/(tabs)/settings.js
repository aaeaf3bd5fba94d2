import {ScrollView} from "react-native";
import Button from "@/components/inputs/Button";
import Choice from "@/components/inputs/Choice";
import Toggle from "@/components/inputs/Toggle";
import Row from "@/components/lists/Row";
import {goTo} from "@/components/navigation/go";
import {attempt} from "@/components/overlays/attempt";
import {confirm} from "@/components/overlays/overlays";
import ReminderBanner from "@/components/plan/ReminderBanner";
import {REMINDER_WORDING} from "@/components/plan/reminderWording";
import {CHOICES} from "@/components/settings/choices";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Section from "@/components/ui/Section";
import {findSemester} from "@/lib/gradebook/lookup";
import {changeScale, changeSettings} from "@/store/gradebook";
import {useBook, useReminders} from "@/store/hooks";

const setter = (name) => (value) => attempt(() => changeSettings({[name]: value}));

export default function Settings() {
    const {years, settings} = useBook();
    const reminders = useReminders();
    const year = findSemester(years, settings.currentSemesterId)?.year ?? years.at(-1);

    async function handleScale(maxMark) {
        const example = (scale) => `${0.8 * scale} out of ${scale}`;
        const confirmed = await confirm({
            title: `Change to marks out of ${maxMark}?`,
            text: `Every mark and target is rescaled: ${example(settings.maxMark)} becomes ${example(maxMark)}. Changing back restores them exactly.`,
            confirmLabel: "Rescale",
        });
        return confirmed && attempt(() => changeScale(maxMark));
    }

    return (
        <ScrollView>
            <Section>
                <Choice {...CHOICES.maxMark} value={settings.maxMark} onChange={handleScale} />
                <Choice {...CHOICES.gpaDisplay} value={settings.gpaDisplay} onChange={setter("gpaDisplay")} />
                <Choice {...CHOICES.level} value={settings.level} onChange={setter("level")} />
            </Section>
            {year ? (
                <Row
                    title="Current year"
                    detail={year.name}
                    figure={<Icon name="pencil" />}
                    onPress={goTo(`/year/${year.id}/edit`)}
                />
            ) : null}
            <Row title="Reminders" detail={REMINDER_WORDING[reminders.permission]?.status ?? "Checking…"} />
            <Section>
                <ReminderBanner {...reminders} />
                <Toggle label="Allow ads" value={settings.adConsent} onChange={setter("adConsent")} />
                <AppText variant="detail">
                    Ads are never personalised. Your marks and notes stay on this device.
                </AppText>
                <Button secondary label="Erase all data" onPress={goTo("/erase")} />
            </Section>
        </ScrollView>
    );
}
