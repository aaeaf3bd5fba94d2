import {groupBy} from "es-toolkit/array";
import {DEFAULT_SETTINGS} from "../lib/gradebook/defaults.js";
import {SNAP_UNITS} from "../lib/numbers.js";
import {COLUMNS, save} from "./tables.js";

const SETTINGS_ID = 1;

/** A whole table as one JSON text, which crosses from SQLite to JavaScript much faster than its rows would. */
function tableAsJson(table, order) {
    const pairs = COLUMNS[table].map((column) => `'${column}', "${column}"`);
    return `(SELECT json_group_array(json_object(${pairs.join()})) FROM (SELECT * FROM ${table} ORDER BY ${order})) AS ${table}`;
}

const ORDERS = {settings: "id", years: '"order"', semesters: '"order"', subjects: "rowid", assessments: "rowid"};

function nest(parents, kind, children, column) {
    const byParent = groupBy(children, (child) => child[column]);
    return parents.map((parent) => ({...parent, [kind]: byParent[parent.id] ?? []}));
}

function toSettings({id, remindersEnabled, onboarded, adConsent, ...settings}) {
    return {...settings, remindersEnabled: !!remindersEnabled, onboarded: !!onboarded, adConsent: !!adConsent};
}

export async function loadGradebook(db) {
    const tables = Object.entries(ORDERS).map(([table, order]) => tableAsJson(table, order));
    const texts = await db.getFirstAsync(`SELECT ${tables.join()}`);
    const rows = (table) => JSON.parse(texts[table]);
    const subjects = nest(rows("subjects"), "assessments", rows("assessments"), "subjectId");
    const semesters = nest(rows("semesters"), "subjects", subjects, "semesterId");
    return {
        settings: toSettings(rows("settings")[0] ?? DEFAULT_SETTINGS),
        years: nest(rows("years"), "semesters", semesters, "yearId"),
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

/** Gives the empty gradebook. Every other table hangs from `years`. */
export async function eraseAll(db) {
    await db.execAsync("DELETE FROM settings; DELETE FROM years");
    return loadGradebook(db);
}
