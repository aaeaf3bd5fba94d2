import {ScrollView} from "react-native";
import BackupSettings from "@/components/backup/BackupSettings";
import Button from "@/components/inputs/Button";
import Toggle from "@/components/inputs/Toggle";
import {goTo} from "@/components/navigation/go";
import {tryWrite} from "@/components/overlays/tryWrite";
import ReminderSettings from "@/components/plan/ReminderSettings";
import SchoolSettings from "@/components/settings/SchoolSettings";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {changeSettings} from "@/store/gradebook";
import {useSettings} from "@/store/state";

const handleConsent = (adConsent) => tryWrite(() => changeSettings({adConsent}));

export default function Settings() {
    const {adConsent} = useSettings();
    return (
        <ScrollView>
            <SchoolSettings />
            <ReminderSettings />
            <BackupSettings />
            <Section>
                <Toggle label="Allow ads" value={adConsent} onChange={handleConsent} />
                <AppText variant="detail">
                    Ads are never personalised. Your marks and notes stay on this device.
                </AppText>
                <Button destructive label="Erase all data" onPress={goTo("/erase")} />
            </Section>
        </ScrollView>
    );
}
