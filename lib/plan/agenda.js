import {groupBy} from "es-toolkit/array";
import {addDays, dayOf, mondayOf, WEEKDAYS} from "../common/dates.js";

/** The seven {day, sessions} of the week that `day` is in. */
export function weekOf(day, sessions) {
    const monday = mondayOf(day);
    const byDay = groupBy(sessions, ({start}) => dayOf(start));
    return WEEKDAYS.map((_, offset) => addDays(monday, offset)).map((one) => ({day: one, sessions: byDay[one] ?? []}));
}

/** The day of the next planned session, where the week has none to list from `day` on. Else undefined. */
export function nextStudyDay(day, sessions, today) {
    const nextMonday = addDays(mondayOf(day), 7);
    const later = sessions.filter(({start}) => start >= day);
    const next =
        later[0]?.start >= nextMonday && later.find(({status, start}) => status === "planned" && start >= today);
    return next ? dayOf(next.start) : undefined;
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
