import {openDatabaseAsync} from "expo-sqlite";
import {DatabaseError} from "../lib/common/errors.js";
import {prepareConnection} from "./prepare.js";
import {createRepository} from "./repository.js";

export async function openRepository() {
    try {
        const db = await openDatabaseAsync("grades.db");
        await prepareConnection(db);
        return createRepository(db);
    } catch (error) {
        // A browser lends the database's file to one tab at a time.
        const kind = /NoModificationAllowedError/.test(error.message) ? "in-use" : "unreadable";
        throw error instanceof DatabaseError ? error : new DatabaseError(kind, error);
    }
}
