import {fillFilePool} from "@/database/filePool.web";

/** SQLite's worker does not get over a failed start, so the page starts again. */
export async function retryStart() {
    // If there is still no room, the new page says so.
    await fillFilePool().catch(() => {});
    window.location.reload();
}
