// Exports the production web build to dist/, unless it is newer than all of its sources.
import {execSync} from "node:child_process";
import {readdirSync, statSync} from "node:fs";
import {join} from "node:path";

const FOLDERS = ["app", "assets", "components", "database", "lib", "plugins", "services", "store"];
const FILES = [
    "app.json",
    "babel.config.cjs",
    "index.web.js",
    "jsconfig.json",
    "metro.config.cjs",
    "package.json",
    "package-lock.json",
];

const changedAt = (path) => statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;
const contents = (folder) => readdirSync(folder, {recursive: true}).map((name) => join(folder, name));

const builtAt = changedAt("dist/index.html");
if ([...FILES, ...FOLDERS, ...FOLDERS.flatMap(contents)].some((path) => changedAt(path) > builtAt)) {
    execSync("npx expo export --platform web", {
        stdio: "inherit",
        env: {...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1"},
    });
}
