import {DatabaseError, RuleError} from "@/lib/common/errors";
import {showToast} from "./overlays";

/** Runs something that writes. Gives whether it worked, and tells the student if it did not. */
export async function attempt(write) {
    try {
        await write();
        return true;
    } catch (error) {
        showToast(error instanceof RuleError ? error.message : "Could not save, try again");
        if (!(error instanceof RuleError || error instanceof DatabaseError)) {
            console.error(error);
        }
        return false;
    }
}
