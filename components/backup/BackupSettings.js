import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import BusyButton from "./BusyButton";
import {save} from "./flows";
import FolderHint from "./FolderHint";
import RestoreButton from "./RestoreButton";

export default function BackupSettings() {
    return (
        <Section heading="Backup">
            <AppText variant="detail">
                One file with all your marks, sessions, notes and settings, for a new phone or a reinstall. It is not
                encrypted, so anyone who has the file can read it.
            </AppText>
            <FolderHint />
            <BusyButton secondary label="Save a backup" busyLabel="Saving…" work={save} />
            <RestoreButton secondary />
        </Section>
    );
}
