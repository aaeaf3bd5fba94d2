const CHILDREN = {
    book: ["years"],
    years: ["semesters"],
    semesters: ["subjects"],
    subjects: ["categories", "assessments"],
};

const differs = (record, old) =>
    Object.keys(record).some((key) => !Array.isArray(record[key]) && record[key] !== old[key]);

/**
 * The new and changed records between two gradebooks, by kind, parents first, and the ids of those that were `removed`.
 * Untouched branches are not entered.
 */
export function changedRecords(before, after) {
    const changes = {years: [], semesters: [], subjects: [], categories: [], assessments: []};
    const removed = {};

    function collect(oldParent, newParent, parentKind) {
        for (const kind of CHILDREN[parentKind] ?? []) {
            const unseen = new Map(oldParent?.[kind].map((record) => [record.id, record]));
            for (const record of newParent[kind]) {
                const old = unseen.get(record.id);
                unseen.delete(record.id);
                if (record === old) {
                    continue;
                }
                if (!old || differs(record, old)) {
                    changes[kind].push(record);
                }
                collect(old, record, kind);
            }
            unseen.forEach(({id}) => (removed[kind] ??= []).push(id));
        }
    }

    collect(before, after, "book");
    return {...changes, removed, settings: after.settings === before.settings ? [] : [after.settings]};
}
