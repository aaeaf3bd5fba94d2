import RestoreButton from "@/components/backup/RestoreButton";
import FirstRunForm from "@/components/settings/FirstRunForm";
import {finishFirstRun} from "@/store/gradebook";

export default function Welcome() {
    return (
        <FirstRunForm onSave={finishFirstRun}>
            <RestoreButton />
        </FirstRunForm>
    );
}
