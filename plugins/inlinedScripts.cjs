const {createHash} = require("node:crypto");
const {readdirSync, readFileSync} = require("node:fs");
const {join} = require("node:path");

// The note editor's scripts run in a web view, so they are imported as text: Hermes keeps no function's source.
const folder = join(__dirname, "../components/notes/page");
const extension = ".raw.js";

const texts = readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(folder, name), "utf8"));

// Metro and Jest cache a file by its own text, not by what was inlined into it. So `digest` goes into their keys.
module.exports = {extension, digest: createHash("sha256").update(texts.join()).digest("hex")};
