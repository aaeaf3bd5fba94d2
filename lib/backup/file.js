import dayjs from "dayjs";
import {attempt} from "es-toolkit/util";
import {z} from "zod";
import {refuseIf} from "../common/errors.js";
import {inconsistent, isOversized, REFUSALS} from "./refusals.js";

// A backup is JSON: {app, format, savedAt, tables}. `format` is the database's, and `app` comes first, so that even a
// cut-off file can be told from a foreign one.

const APP = "gpa-planner";
const OPENING = `{"app":"${APP}"`;

const contentsSchema = z.object({
    format: z.int().positive(),
    savedAt: z.iso.datetime(),
    tables: z.record(z.string(), z.custom(Array.isArray)),
});

/** To the second, because iOS refuses a name that the folder already has. */
export const backupName = (now) => `${APP}-backup-${dayjs(now).format("YYYY-MM-DD-HHmmss")}.json`;

/** The file's bytes. One that would be too large to restore is not made. */
export function encodeBackup({format, tables}, now) {
    const bytes = new TextEncoder().encode(JSON.stringify({app: APP, format, savedAt: now.toISOString(), tables}));
    refuseIf(isOversized(bytes.length) && REFUSALS.tooMuchToSave);
    return bytes;
}

export function readBackupText(file) {
    refuseIf(isOversized(file.size) && REFUSALS.oversized);
    return file.text();
}

/** Gives {format, savedAt, tables}, with the rows still unchecked. */
export function decodeBackup(text, latestFormat) {
    const json = text.trim();
    const opening = json.slice(0, 100).replace(/\s/g, "").slice(0, OPENING.length);
    refuseIf(!OPENING.startsWith(opening) && REFUSALS.foreign);
    const [error, contents] = attempt(() => JSON.parse(json));
    refuseIf(error && REFUSALS.cutOff);
    refuseIf(contents.format > latestFormat && REFUSALS.newer);
    const {data} = contentsSchema.safeParse(contents);
    refuseIf(!data && inconsistent("Its date, its format or its data is missing."));
    return data;
}
