import {memoize} from "es-toolkit/function";

/** Remembers a result per object. An edit replaces only the objects that it touches, so the rest is not redone. */
export const memoizeByIdentity = (compute) => memoize(compute, {cache: new WeakMap()});

/** Remembers `compute(record, day)` per record and day. */
export function memoizeOnDay(compute) {
    const daysOf = memoizeByIdentity((record) => memoize((day) => compute(record, day)));
    return (record, day) => daysOf(record)(day);
}
