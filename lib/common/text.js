/** One trimmed line. Control characters and zero-width spaces, which pasting brings along, do not survive. */
export function cleanLine(text) {
    return text
        .normalize("NFC")
        .replace(/[\u200b\ufeff]/g, "")
        .replace(/\p{Cc}+/gu, " ")
        .trim();
}

/** What two names share when they differ only in letter case or spacing. */
export function nameKey(name) {
    return cleanLine(name).replace(/\s+/g, " ").toUpperCase().toLowerCase();
}

/** A name key without accents: "Élan" → "elan". */
export function searchKey(text) {
    return nameKey(text)
        .normalize("NFD")
        .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, "")
        .replace(/ς/g, "σ")
        .replace(/[‘’]/g, "'");
}

export function formatCount(count) {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function countOf(count, noun) {
    return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** ["a", "b", "c"] → "a, b and c" */
export function listOf(items) {
    return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

const RIGHT_TO_LEFT_RUN = /[\u0590-\u08ff](?:[^a-z·]*[\u0590-\u08ff])?/gi;

/** Isolates Arabic or Hebrew names in an English line, so that the numbers beside them keep their place. */
export function isolateNames(text) {
    return /[a-z·:]/i.test(text) ? text.replace(RIGHT_TO_LEFT_RUN, "\u2067$&\u2069") : text;
}
