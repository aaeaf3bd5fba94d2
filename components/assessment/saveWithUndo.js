import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import {findSubject} from "@/lib/gradebook/lookup";
import {changeText} from "@/lib/grades/weightWording";
import {saveAssessment, undoSave} from "@/store/gradebook";

/** Saves an assessment, says what that did to its subject, and offers to take it back. */
export async function saveWithUndo(values) {
    const books = await saveAssessment(values);
    const [before, after] = [books.before, books.after].map(({years}) => findSubject(years, values.subjectId).subject);
    const {maxMark} = books.after.settings;

    async function undo() {
        await undoSave({before, after});
        showToast(`Undone. ${changeText(after, before, maxMark)}`);
    }

    showToast(changeText(before, after, maxMark), {label: "Undo", onPress: () => tryWrite(undo)});
}
