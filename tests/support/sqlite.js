import Database from "better-sqlite3";

/**
 * The part of expo-sqlite's connection that the app uses, over SQLite in memory. It lists its `statements`, and makes
 * those that `failWhen(sql)` picks throw.
 */
export function createConnection(bytes) {
    const raw = new Database(bytes ?? ":memory:");
    // On by default here but off on a phone, where only the app's own pragma turns it on.
    raw.pragma("foreign_keys = OFF");

    function note(sql) {
        connection.statements.push(sql);
        if (connection.failWhen?.(sql)) {
            throw new Error("disk I/O error");
        }
        return sql;
    }

    const connection = {
        raw,
        statements: [],
        failWhen: null,
        execAsync: async (sql) => void raw.exec(note(sql)),
        runAsync: async (sql, values = []) => raw.prepare(note(sql)).run(values),
        getAllAsync: async (sql, values = []) => raw.prepare(note(sql)).all(values),
        getFirstAsync: async (sql, values = []) => raw.prepare(note(sql)).get(values) ?? null,
        closeAsync: async () => void raw.close(),
        async withTransactionAsync(work) {
            try {
                await connection.execAsync("BEGIN");
                await work();
                await connection.execAsync("COMMIT");
            } catch (error) {
                raw.exec("ROLLBACK");
                throw error;
            }
        },
    };
    return connection;
}

/** Every row of every table. */
export function dump(raw) {
    const tables = raw.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
    const rows = (table) =>
        raw
            .prepare(`SELECT * FROM "${table}"`)
            .all()
            .map((row) => ({...row}));
    return Object.fromEntries(tables.map((table) => [table, rows(table)]));
}
