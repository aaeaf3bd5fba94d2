import {DatabaseError, RuleError} from "@/lib/common/errors";
import {showToast} from "./overlays";

/** Runs something that writes. Gives whether it worked, and tells the student if it could not `verb`. */
export async function tryWrite(write, verb = "save") {
    try {
        await write();
        return true;
    } catch (error) {
        showToast(error instanceof RuleError ? error.message : `Could not ${verb}, try again`);
        if (!(error instanceof RuleError || error instanceof DatabaseError)) {
            console.error(error);
        }
        return false;
    }
}
