import {openDatabaseAsync} from "expo-sqlite";

export const openConnection = () => openDatabaseAsync("grades.db");

/** Why the database did not open: "newer", "in-use" or "unreadable". */
export function problemOf(error) {
    // A browser lends the database's file to one tab at a time.
    if (/NoModificationAllowedError/.test(error.message)) {
        return "in-use";
    }
    return error.kind === "newer" ? "newer" : "unreadable";
}
