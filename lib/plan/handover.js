import {dayOf} from "../common/dates.js";

/** The plan's sessions after this one on its day, up to the first that is still planned. `others` are in order. */
function heirsOf(session, others) {
    const later = others.filter(
        ({id, planId, start}) =>
            id !== session.id && planId !== null && start > session.start && dayOf(start) === dayOf(session.start),
    );
    return later.slice(0, later.findIndex(({status}) => status === "planned") + 1);
}

/**
 * A plan session that is skipped, deleted or moved to another day passes its reminder on, and takes it back when it is
 * no longer skipped. Gives the `others` that change when `before` becomes `after`, which is null for a deletion.
 */
export function handOverReminder(before, after, others) {
    const isOn = (session) =>
        session !== null && session.status !== "skipped" && dayOf(session.start) === dayOf(before.start);
    if (before.planId === null || before.reminderMin === null || isOn(before) === isOn(after)) {
        return [];
    }
    const [from, to] = isOn(before) ? [null, before.reminderMin] : [before.reminderMin, null];
    return heirsOf(before, others)
        .filter(({reminderMin}) => reminderMin === from)
        .map((heir) => ({...heir, reminderMin: to}));
}
