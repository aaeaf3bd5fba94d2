import {searchKey} from "../common/text.js";

// France's secondary classes in time order, each with its spellings. Their numbers count down.
const CLASSES = [
    ["6ème", /^(6(e|i?eme)|sixieme)$/],
    ["5ème", /^(5(e|i?eme)|cinquieme)$/],
    ["4ème", /^(4(e|i?eme)|quatrieme)$/],
    ["3ème", /^(3(e|i?eme)|troisieme)$/],
    ["2nde", /^(2(n?de|e|i?eme)|seconde)$/],
    ["1ère", /^(1(e|re|i?ere)|premiere)$/],
    ["Terminale", /^(terminale|tle)$/],
];

// As in "3ème B", "2nde 4" and "1ère STMG". "1ère année" is no such class, and counts up.
const GROUP = / ([A-Z\d]{1,4}|[a-z]|g[ée]n[ée]rale|techno|pro)$/;

/** 0 for "6ème" up to 6 for "Terminale". Null for any other name. */
export function frenchClassIndex(name) {
    const keys = [name, name.replace(GROUP, "")].map((text) => searchKey(text).replaceAll(" ", ""));
    const index = CLASSES.findIndex(([, spellings]) => keys.some((key) => spellings.test(key)));
    return index < 0 ? null : index;
}

/** Null before the first class and after the last. */
export const frenchClassName = (index) => CLASSES[index]?.[0] ?? null;
