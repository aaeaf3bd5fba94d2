import {minBy} from "es-toolkit/array";
import {sumBy} from "es-toolkit/math";
import {FIRST_MINUTE} from "./day.js";
import {spanOn} from "./sessions.js";

// A plan's week is seven {day, subjectIds, room, kept}: the subjects whose turn it is, how many new sessions there is
// room for, and the sessions that stay.

const isLongEnough = ({durationMin}, sessionMin) => 2 * durationMin >= sessionMin;

/** Whether a session that stays gives its subject as much as one of the plan's would, or nearly. */
export const isStudy = (session, sessionMin) => session.status !== "skipped" && isLongEnough(session, sessionMin);

/** A plan's own session keeps its turn even when it is skipped, or applying the plan again would book it anew. */
const takesTurn = (session, sessionMin) =>
    session.planId === null ? isStudy(session, sessionMin) : isLongEnough(session, sessionMin);

const excessOf = ({turns, room}) => turns.length - room;
const isOverfull = (day) => excessOf(day) > 0;
const turnsOf = (subjectId, {turns}) => turns.filter((turn) => turn.subjectId === subjectId);

function dropTurn(day, turn) {
    day.turns = day.turns.filter((other) => other !== turn);
}

/** Drops one of a subject's turns, if it has any: from a day that has too many, else from its last. */
function giveWay(days, subjectId) {
    const own = days.filter((day) => turnsOf(subjectId, day).length > 0);
    const day = own.find(isOverfull) ?? own.at(-1);
    if (day) {
        dropTurn(day, turnsOf(subjectId, day).at(-1));
    }
}

/** A session that stays takes its subject's nearest turn of the day. Gives those that need one and find none. */
function standIn(day, sessionMin) {
    const unmatched = [];
    for (const session of day.kept.filter((one) => takesTurn(one, sessionMin))) {
        const {from} = spanOn(day.day, session);
        const own = isOverfull(day) ? turnsOf(session.subjectId, day) : [];
        const turn = minBy(own, ({place}) => Math.abs(FIRST_MINUTE + place * sessionMin - from));
        if (turn) {
            dropTurn(day, turn);
        } else if (isOverfull(day)) {
            unmatched.push(session);
        }
    }
    return unmatched;
}

/** Of the subjects with a turn, the least needy that would still be studied this week, else the least needy. */
function leastNeedy(days, byNeed, sessionMin) {
    const turns = (id) => sumBy(days, (day) => turnsOf(id, day).length);
    const isStudied = (id) =>
        days.some(({kept}) => kept.some((one) => one.subjectId === id && isStudy(one, sessionMin)));
    const candidates = byNeed.filter((id) => turns(id) > 0);
    return candidates.findLast((id) => turns(id) > 1 || isStudied(id)) ?? candidates.at(-1);
}

/**
 * The week with no more turns on a day than there is room for. The subjects of the sessions that stay give way first,
 * then the least needy; a subject that is crowded out of its day takes a place that they have freed. `byNeed` is the
 * subjects' ids, neediest first.
 */
export function fitWeek(week, byNeed, sessionMin) {
    const days = week.map((day) => ({...day, turns: day.subjectIds.map((subjectId, place) => ({subjectId, place}))}));
    const hasTooMany = () => sumBy(days, excessOf) > 0;

    for (const session of days.flatMap((day) => standIn(day, sessionMin))) {
        if (hasTooMany() && isStudy(session, sessionMin)) {
            giveWay(days, session.subjectId);
        }
    }
    while (hasTooMany()) {
        giveWay(days, leastNeedy(days, byNeed, sessionMin));
    }
    const crowdedOut = days.flatMap(({turns, room}) => turns.slice(room));
    return days.map(({turns, ...day}) => ({
        ...day,
        subjectIds: [...turns.slice(0, day.room), ...crowdedOut.splice(0, Math.max(0, day.room - turns.length))].map(
            ({subjectId}) => subjectId,
        ),
    }));
}
