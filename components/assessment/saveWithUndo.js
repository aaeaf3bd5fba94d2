import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import {saveTexts} from "@/lib/gradebook/saveWording";
import {saveAssessment, undoSave} from "@/store/gradebook";

/** Says what a save did to its subject, and offers to take it back. `books` are the gradebooks before and after it. */
export function offerUndo(books, subjectId) {
    const {done, undone} = saveTexts(books, subjectId);

    async function undo() {
        await undoSave(books);
        showToast(undone);
    }

    showToast(done, {label: "Undo", onPress: () => tryWrite(undo)});
}

export const saveWithUndo = async (values) => offerUndo(await saveAssessment(values), values.subjectId);
