const contentOf = ({title, subjectId, bodyHtml, references}) =>
    JSON.stringify([title, subjectId, bodyHtml, references.map(({title, url, source}) => [title, url, source])]);

export const isSameNote = (note, stored) => Boolean(stored) && contentOf(note) === contentOf(stored);

/** The note that was saved between two readings of the list, if there is one. */
export function savedBetween(before, after) {
    const dates = new Map(before.map(({id, updatedAt}) => [id, updatedAt]));
    return after.find(({id, updatedAt}) => dates.get(id) !== updatedAt);
}
