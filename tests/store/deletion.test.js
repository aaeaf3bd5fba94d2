import {queryOf, watch} from "@/store/answers";
import {deleteRecord} from "@/store/gradebook";
import {useApp} from "@/store/state";
import {startSchool} from "../support/startStore";

test.each([
    ["assessments", "y2s1j1a1", {sessions: false, notes: false}],
    ["notes", "note", {sessions: false, notes: true}],
    ["sessions", "session", {sessions: true, notes: false}],
    ["subjects", "y2s1j1", {sessions: true, notes: true}],
    ["semesters", "y2s1", {sessions: true, notes: true}],
    ["years", "y2", {sessions: true, notes: true}],
])("deleting from %s renews only what they can hold", async (kind, id, renewed) => {
    const {db} = await startSchool();
    const queries = {
        sessions: queryOf("listSessions", {from: "2027"}, "sessions"),
        notes: queryOf("listNotes", null, "notes"),
    };
    const stops = Object.values(queries).map(watch);
    await jest.runOnlyPendingTimersAsync();
    db.statements.length = 0;
    const before = useApp.getState().answers;
    await deleteRecord(kind, id);
    await jest.runOnlyPendingTimersAsync();
    const after = useApp.getState().answers;
    stops.forEach((stop) => stop());
    expect({
        sessions: after[queries.sessions] !== before[queries.sessions],
        notes: after[queries.notes] !== before[queries.notes],
        reminders: db.statements.some((sql) => sql.includes("notificationId")),
    }).toEqual({...renewed, reminders: renewed.sessions});
});
