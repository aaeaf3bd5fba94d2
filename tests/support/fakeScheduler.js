/** The scheduler interface, with a system that records its `calls`. Asking for permission gives the `answer`. */
export function createFakeScheduler({status = "granted", answer = "granted"} = {}) {
    const fake = {
        status,
        broken: false,
        calls: [],
        held: new Map(),
        async permission({ask = false} = {}) {
            if (ask && fake.status === "undetermined") {
                fake.calls.push(["ask"]);
                fake.status = answer;
            }
            return fake.status;
        },
        async schedule(date, {id, ...content}) {
            if (fake.broken) {
                throw new Error("Too many alarms");
            }
            fake.calls.push(["schedule", date, content.body]);
            fake.held.set(id, {date, ...content});
            return id;
        },
        async cancel(id) {
            fake.calls.push(["cancel", id]);
            fake.held.delete(id);
        },
        pending: async () => [...fake.held].map(([id, {key}]) => ({id, key})),
    };
    return fake;
}
