const LEVELS = ["years", "semesters", "subjects", "assessments"];

/** The new and changed records between two gradebooks, by kind, parents first. Untouched branches are not entered. */
export function changedRecords(before, after) {
    const changes = {years: [], semesters: [], subjects: [], assessments: []};

    function collect(oldParent, newParent, [kind, ...deeper]) {
        const oldById = new Map(oldParent?.[kind].map((record) => [record.id, record]));
        for (const record of newParent[kind]) {
            const old = oldById.get(record.id);
            if (record === old) {
                continue;
            }
            if (!old || Object.keys(record).some((key) => key !== deeper[0] && record[key] !== old[key])) {
                changes[kind].push(record);
            }
            if (deeper.length > 0) {
                collect(old, record, deeper);
            }
        }
    }

    collect(before, after, LEVELS);
    return {...changes, settings: after.settings === before.settings ? [] : [after.settings]};
}
