import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import {undoSave} from "@/store/gradebook";

/** Says what a write has `done`, and offers to take it back. `books` are the gradebooks before and after it. */
export function showWithUndo(books, {done, undone = "Undone"}) {
    async function undo() {
        await undoSave(books);
        showToast(undone);
    }

    showToast(done, {label: "Undo", onPress: () => tryWrite(undo)});
}
