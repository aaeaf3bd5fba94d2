import {sessionSchema} from "@/lib/schemas/session";
import {outcome} from "../support/outcome";

describe("a session", () => {
    const valid = {subjectId: "s", day: "2027-01-06", time: "16:00", durationMin: "45", reminderMin: null};

    test.each([
        ["16:30", "16:30"],
        [" 16.30", "16:30"],
        ["16h30", "16:30"],
        ["930", "09:30"],
        ["16", "16:00"],
        ["4:30 PM", "16:30"],
        ["12am", "00:00"],
        ["١٦:٣٠", "16:30"],
    ])("reads the time %j as %s", (time, clock) =>
        expect(sessionSchema.parse({...valid, time}).start).toBe(`2027-01-06T${clock}`),
    );

    test.each(["24:00", "16:60", "16:3", "13pm", "", "soon"])("refuses the time %j", (time) => {
        expect(outcome(sessionSchema, valid, "time", time)).toBe("Type a time like 16:30 or 4:30 pm.");
    });

    test.each([
        ["9", /from 10 to 240/],
        ["241", /from 10 to 240/],
        ["45.5", /whole number/],
    ])("refuses %s minutes", (typed, message) => {
        expect(outcome(sessionSchema, valid, "durationMin", typed)).toMatch(message);
    });
});
