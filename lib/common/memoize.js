import {memoize} from "es-toolkit/function";

/** Remembers a result per object. An edit replaces only the objects that it touches, so the rest is not redone. */
export const memoizeByIdentity = (compute) => memoize(compute, {cache: new WeakMap()});
