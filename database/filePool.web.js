// As in expo-sqlite's AccessHandlePoolVFS.
const POOL = {directory: "expo-sqlite", files: 6};

/**
 * In a browser, SQLite's files come from a pool that expo-sqlite makes only once, so a first launch without enough
 * room leaves it short for good. It takes empty files in, so this touches nothing that is stored.
 */
export async function fillFilePool() {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.directory);
    const present = await Array.fromAsync(pool.keys());
    for (let count = present.length; count < POOL.files; count++) {
        await pool.getFileHandle(crypto.randomUUID(), {create: true});
    }
}
