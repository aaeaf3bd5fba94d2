import {screen} from "expo-router/testing-library";
import {returnToApp} from "../support/appState";
import {openApp, SCHOOL, tap} from "../support/renderApp";
import {session} from "../support/school";

describe("reminders", () => {
    async function saveWithReminder(notifications) {
        const device = await openApp("/plan", SCHOOL, {}, notifications);
        expect(device.system.calls).toEqual([]);
        await tap("Add a session");
        await tap("15 min", "radio");
        await tap("Save");
        return device;
    }

    test("acceptance 9: without permission the session is saved, the banner shows and nothing is scheduled", async () => {
        const {system, stored} = await saveWithReminder({status: "undetermined", answer: "denied"});
        expect(stored()).toMatchObject({
            sessions: [{reminderMin: 15, notificationId: null}],
            settings: [{remindersEnabled: 0}],
        });
        expect(screen.getByText(/allow notifications for this app/)).toBeOnTheScreen();
        expect(screen.getByText("16:00–16:45 · no reminder will come")).toBeOnTheScreen();
        expect(system.calls).toEqual([["ask"]]);
    });

    test("with permission, the reminder is scheduled and its id stored", async () => {
        const {system, stored} = await saveWithReminder({status: "undetermined", answer: "granted"});
        expect(system.calls).toEqual([["ask"], ["schedule", new Date(2027, 0, 6, 15, 45), "Math at 16:00"]]);
        expect(stored()).toMatchObject({
            sessions: [{notificationId: [...system.held.keys()][0]}],
            settings: [{remindersEnabled: 1}],
        });
        expect(screen.getByText("16:00–16:45 · reminder 15 min before")).toBeOnTheScreen();
        expect(screen.queryByTestId("reminder-banner")).toBeNull();
    });

    test("permission that is granted in the phone's settings is noticed on return", async () => {
        const {system} = await saveWithReminder({status: "denied"});
        system.status = "granted";
        await returnToApp();
        expect(system.held.size).toBe(1);
        expect(screen.queryByTestId("reminder-banner")).toBeNull();
    });

    test("where the app has never asked, the banner asks", async () => {
        const sessions = [session("one", "y1s1j1", "2027-01-07T16:00", {reminderMin: 5})];
        const {system} = await openApp("/plan", SCHOOL, {sessions}, {status: "undetermined"});
        expect(system.calls).toEqual([]);
        await tap("Allow notifications");
        expect([...system.held.keys()]).toEqual(["one"]);
    });

    test("acceptance 11: deleting a year cancels its reminders", async () => {
        const sessions = [session("one", "y1s1j1", "2027-01-07T16:00", {reminderMin: 5})];
        const {system, stored} = await openApp("/year/y1", SCHOOL, {sessions});
        expect(system.held.size).toBe(1);
        await tap("Delete year");
        await tap("Delete");
        expect([system.held.size, stored().sessions]).toEqual([0, []]);
    });
});

test("an app that is left running into a new week comes back to today", async () => {
    await openApp("/plan", SCHOOL);
    await tap("Previous week");
    jest.setSystemTime(new Date(2027, 0, 12, 9));
    await returnToApp();
    expect(screen.getByText("11 Jan – 17 Jan 2027")).toBeOnTheScreen();
    await tap("Add a session");
    expect(screen.getByRole("button", {name: "Date: 12 Jan 2027"})).toBeOnTheScreen();
});
