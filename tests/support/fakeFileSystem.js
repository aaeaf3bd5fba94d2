import {Platform} from "react-native";

// Stands in for expo-file-system's native module, under the library's real JavaScript. It follows version 55's Swift
// and Kotlin source, where the two platforms differ.

const isIos = Platform.OS === "ios";
const FOLDER = isIos ? "file:///Documents/" : "content://documents/tree/primary%3ADocuments/";
const INBOX = "file:///app/tmp/Inbox/";

/** `files` holds bytes by URI. The pickers take the folder, or the file called `picked`, unless the student `cancels`. */
export const phone = {files: new Map(), picked: null, cancels: false, isFull: false, picks: 0};

export const resetPhone = () => Object.assign(phone, {files: new Map(), cancels: false, isFull: false, picks: 0});
export const folderNames = () => [...phone.files.keys()].map((uri) => uri.replace(FOLDER, ""));
export const textOf = (name) => phone.files.get(FOLDER + name).toString();

export function offerFile(contents) {
    phone.picked = "offered.json";
    phone.files.set(FOLDER + phone.picked, Buffer.from(contents));
}

const coded = (code) => Object.assign(new Error(code), {code});

class FileSystemPath {
    constructor(uri) {
        this.uri = uri;
    }

    validatePath() {}
}

class FileSystemFile extends FileSystemPath {
    get size() {
        return phone.files.get(this.uri)?.length ?? null;
    }

    write(bytes) {
        phone.files.set(this.uri, Buffer.from(phone.isFull ? bytes.slice(0, 100) : bytes));
        if (phone.isFull) {
            throw coded("ERR_UNEXPECTED");
        }
    }

    async bytes() {
        return new Uint8Array(phone.files.get(this.uri));
    }

    delete() {
        if (!phone.files.delete(this.uri)) {
            throw coded("ERR_UNABLE_TO_DELETE");
        }
    }
}

class FileSystemDirectory extends FileSystemPath {
    /** iOS refuses a name that is taken, and Android's document provider makes up another. */
    createFile(name) {
        const isTaken = phone.files.has(this.uri + name);
        if (isTaken && isIos) {
            throw coded("ERR_FILE_ALREADY_EXISTS");
        }
        const uri = this.uri + (isTaken ? name.replace(".", "(1).") : name);
        phone.files.set(uri, Buffer.alloc(0));
        return new FileSystemFile(uri);
    }
}

function present() {
    phone.picks++;
    if (phone.cancels) {
        throw coded(isIos ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED");
    }
}

export default {
    FileSystemFile,
    FileSystemDirectory,
    async pickDirectoryAsync() {
        present();
        return new FileSystemDirectory(FOLDER);
    },
    /** iOS picks `asCopy`. */
    async pickFileAsync() {
        present();
        const uri = (isIos ? INBOX : FOLDER) + phone.picked;
        phone.files.set(uri, phone.files.get(FOLDER + phone.picked));
        return new FileSystemFile(uri);
    },
};
