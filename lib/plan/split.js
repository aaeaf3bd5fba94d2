import {maxBy} from "es-toolkit/array";
import {sum} from "es-toolkit/math";
import {snap} from "../common/numbers.js";
import {subjectMark} from "../grades/averages.js";

/** max(0, target − mark) + 0.1·maxMark, times the coefficient: target 85, mark 70, coefficient 2 → 50. */
export function weightedNeed(subject, maxMark) {
    const target = subject.targetMark ?? 0.75 * maxMark;
    const mark = subjectMark(subject, maxMark) ?? 0.5 * maxMark;
    return snap((Math.max(0, target - mark) + 0.1 * maxMark) * subject.coefficient);
}

/** Each subject's sessions per week, neediest first: one each, then every further one where a share is furthest off. */
export function splitSessions(subjects, total, maxMark) {
    const shares = subjects
        .map((subject) => ({subject, need: weightedNeed(subject, maxMark)}))
        .sort((a, b) => b.need - a.need)
        .map((share, rank) => ({...share, count: rank < total ? 1 : 0}));
    const totalNeed = sum(shares.map(({need}) => need));
    for (let given = shares.length; given < total; given++) {
        maxBy(shares, ({need, count}) => snap((total * need) / totalNeed - count)).count += 1;
    }
    return shares;
}

/** The week's subjects in order: each spread evenly, and none twice in a row unless it has over half of the week. */
export function alternate(shares) {
    const total = sum(shares.map(({count}) => count));
    const queues = shares.map((share) => ({...share, left: share.count}));
    const mustRepeat = shares.some(({count}) => 2 * count > total + 1);
    const week = [];
    while (week.length < total) {
        const open = queues.filter(({subject, left}) => left > 0 && (mustRepeat || subject !== week.at(-1)));
        const urgent = !mustRepeat && open.find(({left}) => 2 * left > total - week.length);
        const next = urgent || maxBy(open, ({count, left}) => (count * (week.length + 1)) / total - (count - left));
        next.left -= 1;
        week.push(next.subject);
    }
    return week;
}
