import {eraseAll, loadGradebook} from "./gradebook.js";
import {MIGRATIONS} from "./migrations.js";
import {prepareConnection} from "./prepare.js";
import {COLUMNS} from "./tables.js";

// `tables` is every stored row, by table and in order of entry: {years: [{id, name, …}], …}.

export const FORMAT = MIGRATIONS.length;

export async function readTables(db) {
    const tables = {};
    for (const [table, columns] of Object.entries(COLUMNS)) {
        const row = `json_object(${columns.map((column) => `'${column}', "${column}"`).join()})`;
        // NOT INDEXED makes SQLite walk the table by rowid.
        const {json} = await db.getFirstAsync(`SELECT json_group_array(${row}) AS json FROM "${table}" NOT INDEXED`);
        tables[table] = JSON.parse(json);
    }
    return tables;
}

export function countRows(db) {
    const counts = Object.keys(COLUMNS).map((table) => `(SELECT count(*) FROM "${table}") AS "${table}"`);
    return db.getFirstAsync(`SELECT ${counts.join()}`);
}

/** As one JSON text: binding 27,000 rows value by value takes several times as long. */
function insert(db, table, columns, rows) {
    const names = columns.map((column) => `"${column}"`);
    const values = columns.map((_, index) => `value ->> ${index}`);
    return db.runAsync(`INSERT INTO "${table}" (${names.join()}) SELECT ${values.join()} FROM json_each(?)`, [
        JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    ]);
}

/** Gives the new gradebook. */
export async function replaceTables(db, tables) {
    await eraseAll(db);
    for (const [table, columns] of Object.entries(COLUMNS)) {
        await insert(db, table, columns, tables[table]);
    }
    return loadGradebook(db);
}

/** Builds an empty `scratch` database up to an older `format`, fills it, and lets the remaining migrations run on it. */
export async function migrateTables(scratch, {format, tables}) {
    await prepareConnection(scratch, MIGRATIONS.slice(0, format));
    const schema = await scratch.getAllAsync(
        `SELECT one.name AS "table", json_group_array(field.name) AS names
         FROM sqlite_schema AS one, pragma_table_info(one.name) AS field WHERE one.type = 'table' GROUP BY one.name`,
    );
    await scratch.withTransactionAsync(async () => {
        await scratch.execAsync("PRAGMA defer_foreign_keys = ON");
        for (const {table, names} of schema) {
            const columns = JSON.parse(names);
            if (!tables[table].every((row) => columns.every((column) => column in row))) {
                throw new Error(`A row of ${table} lacks a column`);
            }
            await insert(scratch, table, columns, tables[table]);
        }
    });
    await prepareConnection(scratch);
    return readTables(scratch);
}
