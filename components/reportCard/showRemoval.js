import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import {undoCardChange} from "@/store/schoolYear";

/** Says that a card's marks are gone, and offers to bring them back. `books` is what the write gave. */
export function showRemoval(text, books) {
    async function undo() {
        await undoCardChange(books);
        showToast("Undone. The report card is as it was.");
    }

    showToast(text, {label: "Undo", onPress: () => tryWrite(undo)});
}
