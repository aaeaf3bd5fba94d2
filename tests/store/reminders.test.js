import {addDays} from "@/lib/common/dates";
import {deleteRecord, eraseAll, saveSubject} from "@/store/gradebook";
import {syncReminders} from "@/store/reminders";
import {saveSession, setSessionStatus} from "@/store/sessions";
import {useApp} from "@/store/state";
import {gradebook, session} from "../support/school";
import {bookInMemory, startStore} from "../support/startStore";

const reminding = (id, start) => session(id, "y1s1j1", start, {reminderMin: 15});
const TOMORROW = reminding("one", "2027-01-07T16:00");
const startWith = (sessions, notifications) => startStore(gradebook([[70]]), {sessions}, notifications);
const held = (system) => [...system.held.values()].map(({date, body}) => [date, body]);

test("the nearest 60 of 100 are scheduled, and the rest follow as time passes", async () => {
    const sessions = Array.from({length: 100}, (_, day) => reminding(`s${day}`, `${addDays("2027-01-07", day)}T16:00`));
    const {system, stored} = await startWith(sessions);
    const scheduledIds = () =>
        stored()
            .sessions.filter(({notificationId}) => notificationId)
            .map(({id}) => id);
    expect(scheduledIds()).toEqual(sessions.slice(0, 60).map(({id}) => id));

    jest.setSystemTime(new Date(2027, 1, 16, 10));
    await syncReminders();
    expect(scheduledIds()).toEqual(sessions.slice(40).map(({id}) => id));
    expect(system.calls.filter(([call]) => call === "schedule")).toHaveLength(100);
    expect(system.held.size).toBe(60);
});

test("a reminder whose time has passed is not scheduled", async () => {
    const {system} = await startWith([reminding("soon", "2027-01-06T10:10")]);
    expect(system.calls).toEqual([]);
});

test("editing the session, or renaming its subject, reschedules", async () => {
    const {system, stored} = await startWith([TOMORROW]);
    await saveSession({...TOMORROW, start: "2027-01-07T18:00", reminderMin: 5});
    await saveSubject({...bookInMemory().years[0].semesters[0].subjects[0], name: "<b>Algebra</b>"});
    await syncReminders();
    expect(held(system)).toEqual([[new Date(2027, 0, 7, 17, 55), "<b>Algebra</b> at 18:00"]]);
    expect([...system.held.keys()]).toEqual([stored().sessions[0].notificationId]);
});

test.each([
    ["marking it done", () => setSessionStatus("one", "done")],
    ["skipping it", () => setSessionStatus("one", "skipped")],
    ["deleting it", () => deleteRecord("sessions", "one")],
    ["deleting its subject", () => deleteRecord("subjects", "y1s1j1")],
    ["deleting its semester", () => deleteRecord("semesters", "y1s1")],
    ["deleting its year", () => deleteRecord("years", "y1")],
    ["erasing everything", () => eraseAll()],
])("%s cancels a session's reminder", async (_, change) => {
    const {system} = await startWith([TOMORROW]);
    await change();
    await jest.advanceTimersByTimeAsync(0);
    expect(system.calls.slice(1)).toEqual([["cancel", "one"]]);
});

test("erasing leaves no row behind, though permission is granted", async () => {
    const {stored} = await startWith([TOMORROW]);
    await eraseAll();
    await syncReminders();
    expect(Object.values(stored()).flat()).toEqual([]);
});

test("a scheduler that fails loses no session, and the next run makes up for it", async () => {
    const {system, stored} = await startWith([]);
    system.broken = true;
    await saveSession({...TOMORROW, id: undefined});
    await syncReminders();
    expect(stored().sessions).toMatchObject([{start: TOMORROW.start, notificationId: null}]);
    expect(useApp.getState().reminders.permission).toBe("failed");

    system.broken = false;
    await syncReminders();
    expect(held(system)).toEqual([[new Date(2027, 0, 7, 15, 45), "Math at 16:00"]]);
});
