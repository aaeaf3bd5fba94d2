import RestoreButton from "@/components/backup/RestoreButton";
import LinkButton from "@/components/inputs/LinkButton";
import FirstRunForm from "@/components/settings/FirstRunForm";
import {finishFirstRun} from "@/store/gradebook";

export default function Welcome() {
    const restore = <RestoreButton as={LinkButton} icon="folder-open-outline" />;
    return <FirstRunForm aboveQuestion={restore} onSave={finishFirstRun} />;
}
