import {addDays, dayOf, mondayOf, WEEKDAYS} from "../common/dates.js";

/** The seven {day, sessions} of the week that `day` is in. */
export function weekOf(day, sessions) {
    const monday = mondayOf(day);
    return WEEKDAYS.map((_, offset) => addDays(monday, offset)).map((one) => ({
        day: one,
        sessions: sessions.filter(({start}) => dayOf(start) === one),
    }));
}

/** Where a step of whole weeks from `day` lands: on today in its week, and on Monday in any other. */
export function stepWeeks(day, step, today) {
    const monday = addDays(mondayOf(day), 7 * step);
    return monday === mondayOf(today) ? today : monday;
}

/** The week from `firstDay` on, as one list: that day and each later one that has sessions, each before its sessions. */
export function agendaFrom(firstDay, week) {
    return week
        .filter(({day, sessions}) => day === firstDay || (day > firstDay && sessions.length > 0))
        .flatMap(({day, sessions}) => [{id: day, day, isFree: sessions.length === 0}, ...sessions]);
}
