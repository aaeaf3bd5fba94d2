import {DatabaseError} from "../lib/common/errors.js";
import {MIGRATIONS} from "./migrations.js";

/** Sets up a new connection and brings its database to the latest format. A newer database is left untouched. */
export async function prepareConnection(db, migrations = MIGRATIONS) {
    const {user_version: format} = await db.getFirstAsync("PRAGMA user_version");
    if (format > migrations.length) {
        throw new DatabaseError("newer");
    }
    // The cache may grow to 32 MB: at the default 2 MB, a large erase or restore writes the same pages many times over.
    // Truncating the journal is quicker than deleting it, and unlike WAL it keeps no copy of erased rows.
    await db.execAsync(
        "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -32000; PRAGMA journal_mode = TRUNCATE",
    );
    for (let from = format; from < migrations.length; from++) {
        await db.withTransactionAsync(() => db.execAsync(`${migrations[from]}; PRAGMA user_version = ${from + 1}`));
    }
}
