import {act, screen} from "expo-router/testing-library";
import {Linking, Platform} from "react-native";
import {scheduler} from "@/services/scheduler";
import {saveSession} from "@/store/sessions";
import {android} from "../support/androidAlarms";
import {returnToApp} from "../support/appState";
import {prepareDevice} from "../support/device";
import {SCHOOL, settle, showApp, tap} from "../support/renderApp";
import {session} from "../support/school";

jest.mock("expo", () => ({...jest.requireActual("expo"), isRunningInExpoGo: () => false}));
jest.mock("expo-notifications", () => require("../support/androidAlarms").notificationsModule);

const REAL_SCHEDULER = {...scheduler};
const MATH = session("one", "y1s1j1", "2027-01-06T16:00", {reminderMin: 5, durationMin: 90});
const at = (hours, minutes) => new Date(2027, 0, 6, hours, minutes);

/** A new process, with the real scheduler, over whatever Android still holds. */
async function launch(url = "/plan", sessions = [MATH]) {
    const device = await prepareDevice(SCHOOL, {sessions});
    Object.assign(scheduler, REAL_SCHEDULER);
    await showApp(url);
    expect([...android.alarms.keys()]).toEqual(["one"]);
    return device;
}

test("after a force stop, the next launch sets each alarm again, once", async () => {
    android.reset();
    await launch();
    screen.unmount();
    android.forceStop();
    const {stored} = await launch();
    expect([[...android.list.keys()], stored().sessions[0].notificationId]).toEqual([["one"], "one"]);
    android.passTimeTo(at(15, 55));
    expect(android.delivered).toEqual(["Math at 16:00"]);
});

test("a reminder under an identifier of the first release is replaced, not doubled", async () => {
    android.reset();
    const key = `one ${at(15, 55).getTime()} Math at 16:00`;
    android.list.set("random", {identifier: "random", content: {data: {key}}});
    await launch();
    expect([...android.list.keys()]).toEqual(["one"]);
});

describe("without exact alarms", () => {
    beforeEach(() => android.reset({exactAllowed: false}));

    test("opening the app keeps a late reminder, which then comes once", async () => {
        await launch();
        android.passTimeTo(at(16, 5));
        await returnToApp();
        android.passTimeTo(at(16, 55));
        await returnToApp();
        expect([android.delivered, android.list.size]).toEqual([["Math at 16:00"], 0]);
    });

    test("a late reminder is cancelled once its session is over", async () => {
        await launch("/plan", [{...MATH, durationMin: 25}]);
        android.passTimeTo(at(16, 25));
        await returnToApp();
        expect([android.delivered, android.alarms.size]).toEqual([[], 0]);
    });

    test("a late reminder is cancelled once its text is wrong", async () => {
        await launch();
        android.passTimeTo(at(15, 57));
        await act(() => saveSession({...MATH, start: "2027-01-06T15:58"}));
        await settle();
        expect(android.alarms.size).toBe(0);
    });

    test("allowing them makes the reminders that were already set punctual", async () => {
        await launch();
        android.exactAllowed = true;
        await returnToApp();
        android.passTimeTo(at(15, 55));
        expect(android.delivered).toEqual(["Math at 16:00"]);
    });

    test.each([
        ["/settings", 30],
        ["/settings", 31],
        ["/session/one/edit", 34],
    ])("%s on version %d offers the way to them only from Android 12 on", async (url, version) => {
        jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
        const sendIntent = jest.spyOn(Linking, "sendIntent").mockClear().mockRejectedValue(new Error("No such screen"));
        await launch(url);
        const isNeeded = Platform.OS === "android" && version >= 31;
        expect(screen.queryAllByText("Open Alarms & reminders")).toHaveLength(isNeeded ? 1 : 0);
        if (isNeeded) {
            await tap("Open Alarms & reminders");
            expect(sendIntent.mock.calls).toEqual([["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]]);
            expect(screen.getByText(/Search your phone’s settings/)).toBeOnTheScreen();
        }
    });
});
