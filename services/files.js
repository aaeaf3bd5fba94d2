import {attempt} from "es-toolkit/util";
import {Directory, File} from "expo-file-system";
import {CANCELLED, releasePicked} from "./pickerPlatform";

function nullIfCancelled(error) {
    if (error.code !== CANCELLED) {
        throw error;
    }
    return null;
}

/** Writes a new file to a folder that the student picks. Gives false if they cancel. */
export async function saveFile(name, type, bytes) {
    const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
    if (!folder) {
        return false;
    }
    const file = folder.createFile(name, type);
    try {
        file.write(bytes);
    } catch (error) {
        // Half a file would pass for a backup until the day it is needed.
        attempt(() => file.delete());
        throw error;
    }
    return true;
}

/** What `read` makes of the {size, arrayBuffer()} of a file that the student picks, or null if they cancel. */
export async function openFile(read) {
    // No type is asked for: a file that came by mail or chat has often lost its own.
    const file = await File.pickFileAsync().catch(nullIfCancelled);
    try {
        return file && (await read(file));
    } finally {
        attempt(() => file && releasePicked(file));
    }
}
