/** Remembers a result per object. An edit replaces only the objects that it touches, so the rest is not redone. */
export function memoizeByIdentity(compute) {
    const results = new WeakMap();
    return (object) => {
        if (!results.has(object)) {
            results.set(object, compute(object));
        }
        return results.get(object);
    };
}
