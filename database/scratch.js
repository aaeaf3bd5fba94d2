import {openDatabaseAsync} from "expo-sqlite";

/** Runs `work` on an empty database that exists only in memory, and only until it is done. */
export async function withScratchDatabase(work) {
    const db = await openDatabaseAsync(":memory:", {useNewConnection: true});
    try {
        return await work(db);
    } finally {
        await db.closeAsync();
    }
}
