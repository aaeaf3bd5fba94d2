import {groupBy} from "es-toolkit/array";
import {DEFAULT_SETTINGS} from "../lib/gradebook/defaults.js";
import {SNAP_UNITS} from "../lib/numbers.js";
import {COLUMNS, get, save} from "./tables.js";

const SETTINGS_ID = 1;

// The gradebook crosses from SQLite to JavaScript as one JSON text per column, with its decimals as whole numbers of
// the smallest unit. At 27,000 assessments, rows or decimals as text are much slower.
const DECIMALS = ["coefficient", "targetMark", "weight", "mark"];

async function readTable(db, table, order) {
    const columns = COLUMNS[table];
    const value = (column) =>
        DECIMALS.includes(column) ? `CAST(round(${column} * ${SNAP_UNITS}) AS INTEGER)` : `"${column}"`;
    const lists = columns.map((column) => `json_group_array(${value(column)}) AS "${column}"`);
    const texts = await db.getFirstAsync(`SELECT ${lists.join()} FROM (SELECT * FROM ${table} ORDER BY ${order})`);
    const records = [];
    for (const column of columns) {
        const isDecimal = DECIMALS.includes(column);
        JSON.parse(texts[column]).forEach((stored, row) => {
            (records[row] ??= {})[column] = isDecimal && stored !== null ? stored / SNAP_UNITS : stored;
        });
    }
    return records;
}

function nest(parents, kind, children, column) {
    const byParent = groupBy(children, (child) => child[column]);
    return parents.map((parent) => ({...parent, [kind]: byParent[parent.id] ?? []}));
}

export async function loadSettings(db) {
    const {id, remindersEnabled, onboarded, adConsent, ...settings} =
        (await get(db, "settings", SETTINGS_ID)) ?? DEFAULT_SETTINGS;
    return {...settings, remindersEnabled: !!remindersEnabled, onboarded: !!onboarded, adConsent: !!adConsent};
}

export async function loadGradebook(db) {
    const [settings, years, semesters, subjects, assessments] = await Promise.all([
        loadSettings(db),
        readTable(db, "years", '"order"'),
        readTable(db, "semesters", '"order"'),
        readTable(db, "subjects", "rowid"),
        readTable(db, "assessments", "rowid"),
    ]);
    const fullSubjects = nest(subjects, "assessments", assessments, "subjectId");
    const fullSemesters = nest(semesters, "subjects", fullSubjects, "semesterId");
    return {
        settings,
        years: nest(years, "semesters", fullSemesters, "yearId"),
    };
}

export async function saveChanges(db, {settings, ...records}) {
    for (const [table, rows] of Object.entries(records)) {
        await save(db, table, rows);
    }
    await save(
        db,
        "settings",
        settings.map((row) => ({...row, id: SETTINGS_ID})),
    );
}

/** Rounding to 8 decimals makes the way back exact. Gives the gradebook on its new scale. */
export async function rescale(db, maxMark) {
    for (const [table, column] of [
        ["assessments", "mark"],
        ["subjects", "targetMark"],
    ]) {
        await db.runAsync(`UPDATE ${table} SET ${column} = round(${column} * ? / (SELECT maxMark FROM settings)) / ?`, [
            maxMark * SNAP_UNITS,
            SNAP_UNITS,
        ]);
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
