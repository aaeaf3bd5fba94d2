import {removeRecord} from "@/lib/gradebook/edits";
import {deleteRecord} from "@/store/gradebook";
import {editing, useApp} from "@/store/state";
import {expectMemoryToMatchDatabase, startSchool} from "../support/startStore";

test.each([
    ["assessments", "y2s1j1a1", {sessions: false, notes: false}],
    ["notes", "note", {sessions: false, notes: true}],
    ["sessions", "session", {sessions: true, notes: false}],
    ["subjects", "y2s1j1", {sessions: true, notes: true}],
    ["semesters", "y2s1", {sessions: true, notes: true}],
    ["years", "y2", {sessions: true, notes: true}],
])("deleting from %s renews only what they can hold", async (kind, id, renewed) => {
    const {db} = await startSchool();
    db.statements.length = 0;
    const before = useApp.getState();
    await deleteRecord(kind, id);
    await jest.runOnlyPendingTimersAsync();
    const after = useApp.getState();
    expect({
        sessions: after.sessions !== before.sessions,
        notes: after.notes !== before.notes,
        reminders: db.statements.some((sql) => sql.includes("notificationId")),
    }).toEqual({...renewed, reminders: renewed.sessions});
});

test("any edit that drops a subject takes its sessions and notes along, in the same step", async () => {
    await startSchool();
    const steps = [];
    const stop = useApp.subscribe((state) => steps.push(state));
    await editing((book) => removeRecord(book, "subjects", "y2s1j1"))();
    stop();
    expect(steps).toMatchObject([{sessions: [], notes: []}]);
    await expectMemoryToMatchDatabase();
});
