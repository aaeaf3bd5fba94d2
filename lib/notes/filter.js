import {memoizeByIdentity} from "../common/memoize.js";
import {searchKey} from "../common/text.js";
import {findSubject, subjectKey} from "../gradebook/lookup.js";

const titleKey = memoizeByIdentity((note) => searchKey(note.title));

/** Notes whose title holds `search`, under any semester's subject of the same name as `subject`. */
export function filterNotes(notes, years, {subject, search}) {
    const wanted = searchKey(search);
    return notes.filter((note) => {
        const owner = findSubject(years, note.subjectId)?.subject;
        return owner && (!subject || subjectKey(owner) === subjectKey(subject)) && titleKey(note).includes(wanted);
    });
}
