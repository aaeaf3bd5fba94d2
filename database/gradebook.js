import {groupBy} from "es-toolkit/array";
import {SNAP_UNITS} from "../lib/common/numbers.js";
import {DEFAULT_SETTINGS} from "../lib/gradebook/defaults.js";
import {COLUMNS, get, remove, save} from "./tables.js";

const SETTINGS_ID = 1;

// The gradebook crosses from SQLite to JavaScript as one JSON text per column, with its decimals as whole numbers of
// the smallest unit. At 27,000 assessments, rows or decimals as text are much slower.
const DECIMALS = ["coefficient", "targetMark", "weight", "mark", "outOf", "counts", "goal"];

/** In order of entry: NOT INDEXED makes SQLite walk the table by rowid. */
async function readTable(db, table) {
    const columns = COLUMNS[table];
    const value = (column) =>
        DECIMALS.includes(column) ? `CAST(round(${column} * ${SNAP_UNITS}) AS INTEGER)` : `"${column}"`;
    const lists = columns.map((column) => `json_group_array(${value(column)}) AS "${column}"`);
    const texts = await db.getFirstAsync(`SELECT ${lists.join()} FROM ${table} NOT INDEXED`);
    const records = [];
    for (const column of columns) {
        const isDecimal = DECIMALS.includes(column);
        JSON.parse(texts[column]).forEach((stored, row) => {
            (records[row] ??= {})[column] = isDecimal && stored !== null ? stored / SNAP_UNITS : stored;
        });
    }
    return records;
}

const inOrder = (records) => records.sort((a, b) => a.order - b.order);

function nest(parents, kind, children, column) {
    const byParent = groupBy(children, (child) => child[column]);
    return parents.map((parent) => ({...parent, [kind]: byParent[parent.id] ?? []}));
}

async function loadSettings(db) {
    const {id, remindersEnabled, onboarded, adConsent, ...settings} =
        (await get(db, "settings", SETTINGS_ID)) ?? DEFAULT_SETTINGS;
    return {...settings, remindersEnabled: !!remindersEnabled, onboarded: !!onboarded, adConsent: !!adConsent};
}

export async function loadGradebook(db) {
    // One after the other: on Android, statements that run side by side can lose each other's native objects.
    const settings = await loadSettings(db);
    const years = await readTable(db, "years");
    const semesters = await readTable(db, "semesters");
    const subjects = await readTable(db, "subjects");
    const withCategories = nest(subjects, "categories", await readTable(db, "categories"), "subjectId");
    const fullSubjects = nest(withCategories, "assessments", await readTable(db, "assessments"), "subjectId");
    const fullSemesters = nest(inOrder(semesters), "subjects", fullSubjects, "semesterId");
    return {
        settings,
        years: nest(inOrder(years), "semesters", fullSemesters, "yearId"),
    };
}

export async function saveChanges(db, {settings, removed = {}, ...records}) {
    for (const [table, rows] of Object.entries(records)) {
        await save(db, table, rows);
    }
    for (const [table, ids] of Object.entries(removed)) {
        await remove(db, table, ids);
    }
    await save(
        db,
        "settings",
        settings.map((row) => ({...row, id: SETTINGS_ID})),
    );
}

const ON_THE_SCALE = [
    ["assessments", "mark", "outOf IS NULL"],
    ["subjects", "targetMark", "true"],
    ["years", "goal", "true"],
];

/** Rounding to 8 decimals makes the way back exact. Gives the gradebook on its new scale. */
async function rescale(db, maxMark) {
    for (const [table, column, rows] of ON_THE_SCALE) {
        await db.runAsync(
            `UPDATE ${table} SET ${column} = round(${column} * ? / (SELECT maxMark FROM settings)) / ? WHERE ${rows}`,
            [maxMark * SNAP_UNITS, SNAP_UNITS],
        );
    }
    await db.runAsync("UPDATE settings SET maxMark = ?", [maxMark]);
    return loadGradebook(db);
}

/** Gives the empty gradebook. Children go first, which is quicker than a cascade. */
export async function eraseAll(db) {
    const tables = Object.keys(COLUMNS).reverse();
    await db.execAsync(tables.map((table) => `DELETE FROM "${table}"`).join(";"));
    return loadGradebook(db);
}

export const reads = {loadGradebook};
export const writes = {saveChanges, rescale, eraseAll};
