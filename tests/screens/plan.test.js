import {act, screen} from "expo-router/testing-library";
import {AppState} from "react-native";
import {openApp, SCHOOL, settle, tap} from "../support/renderApp";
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
        expect(system.calls).toEqual([["ask"]]);
    });

    test("with permission, the reminder is scheduled and its id stored", async () => {
        const {system, stored} = await saveWithReminder({status: "undetermined", answer: "granted"});
        expect(system.calls).toEqual([["ask"], ["schedule", new Date(2027, 0, 6, 15, 45), "Math at 16:00"]]);
        expect(stored()).toMatchObject({
            sessions: [{notificationId: "notification-1"}],
            settings: [{remindersEnabled: 1}],
        });
        expect(screen.queryByTestId("reminder-banner")).toBeNull();
    });

    test("permission that is granted in the phone's settings is noticed on return", async () => {
        AppState.addEventListener.mockClear();
        const {system} = await saveWithReminder({status: "denied"});
        system.status = "granted";
        act(() =>
            AppState.addEventListener.mock.calls.forEach(
                ([event, listener]) => event === "change" && listener("active"),
            ),
        );
        await settle();
        expect(system.held.size).toBe(1);
        expect(screen.queryByTestId("reminder-banner")).toBeNull();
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
