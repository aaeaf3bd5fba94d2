import {openURL} from "expo-linking";
import {act, fireEvent, screen} from "expo-router/testing-library";
import {openDatabaseAsync} from "expo-sqlite";
import {AppState, BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Platform} from "react-native";
import {adSlot} from "@/services/adSlot";
import {prepareDevice} from "../support/device";
import {openApp, settle, showApp, tap, type} from "../support/renderApp";
import {gradebook, note, session, subject} from "../support/school";
import {career, SIZES} from "../support/sizes";

jest.mock("expo-linking", () => ({...jest.requireActual("expo-linking"), openURL: jest.fn()}));

const SCHOOL = gradebook([[70, 75, [subject("Math", [[80, 40]], {targetMark: 85})]]]);

beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
    const errors = console.error.mock.calls;
    console.error.mockRestore();
    expect(errors).toEqual([]);
});

test("from first run to a first average", async () => {
    await openApp("/");
    await tap("Out of 20", "radio");
    await tap("Start");
    await tap("Add your first subject");
    await type("Name", "Math");
    await tap("Save");
    await tap("Enter marks");
    await tap(/Math/);
    await tap("Add an assessment");
    await type("Mark", "16,4");
    await tap("Save");
    fireEvent.press(screen.getByLabelText("Home"));
    await settle();
    expect(screen.getAllByText("16.40").length).toBeGreaterThan(0);
});

test("Performance draws the dashed point with the phone's charts, and says the same in words", async () => {
    await openApp("/performance", gradebook([[70, 75, 80]]));
    const point = screen.getByTestId("predicted-point", {includeHiddenElements: true});
    expect(point.findAll(({type: host}) => host === "RNSVGPath")[0].props.strokeDasharray).toHaveLength(2);
    expect(
        screen.getByRole("img", {name: /Semester 3: 80.00. Predicted for next semester: 85.00, likely 68 to 86/}),
    ).toBeOnTheScreen();
    await type("What-if average", "65");
    expect(screen.getByText("If next semester ends on 65.00, the trend for the one after is 70.00.")).toBeOnTheScreen();
});

test("Home takes the same few statements for 80 assessments as for 27,000", async () => {
    const counts = [];
    for (const size of [SIZES.typical, SIZES.limits]) {
        const {db} = await openApp("/", ...career(size));
        expect(screen.getByTestId("predicted")).toBeOnTheScreen();
        counts.push(db.statements.filter((sql) => /^\s*SELECT/.test(sql)).length, db.statements.length);
        screen.unmount();
    }
    expect(counts).toEqual([7, 16, 7, 16]);
});

test("two taps on Save save once", async () => {
    const {stored} = await openApp("/assessment/create?subjectId=y1s3j1", SCHOOL);
    fireEvent.press(screen.getByRole("button", {name: "Save"}));
    await tap("Save");
    expect(stored().assessments).toHaveLength(4);
});

test("a form makes room for the keyboard, and takes all of it back afterwards", async () => {
    await openApp("/subject/create", SCHOOL);
    const page = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    const top = page().props.keyboardVerticalOffset;
    const frame = () => page().findAllByType("View")[0];
    fireEvent(frame(), "layout", {persist() {}, nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 800 - top}}});

    async function keyboard(change, screenY) {
        for (const phase of Platform.OS === "ios" ? ["Will", "Did"] : ["Did"]) {
            await act(async () => DeviceEventEmitter.emit(`keyboard${phase}${change}`, {endCoordinates: {screenY}}));
        }
    }

    await keyboard("Show", 500);
    expect(frame()).toHaveStyle({paddingBottom: 300});
    await keyboard("Hide", 728);
    expect(frame()).toHaveStyle({paddingBottom: 0});
});

test("the back button closes the sheet, and stays on the screen", async () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    await openApp("/subject/y1s3j1", SCHOOL);
    await tap("Actions for Test 1");
    expect(screen.getByText("Change mark")).toBeOnTheScreen();
    act(() => void listening.mock.lastCall[1]());
    expect(screen.queryByText("Change mark")).toBeNull();
    expect(screen.getByText("Required mark: 88.34")).toBeOnTheScreen();
});

test("a database that cannot be opened gets a screen that says so", async () => {
    await prepareDevice();
    openDatabaseAsync.mockRejectedValue(new Error("file is not a database"));
    await showApp("/");
    expect(screen.getByText("Your marks could not be opened")).toBeOnTheScreen();
});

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

describe("notes", () => {
    const rows = {
        notes: [note("note", "y1s1j1", "Rules")],
        references: [{id: "r", noteId: "note", title: "Site", url: "https://example.org"}],
    };

    test("saving takes the text that the editor has not reported yet", async () => {
        const {stored} = await openApp("/note/note/edit", SCHOOL, rows);
        await type("Note HTML", "<div><b>New</b><img src=x></div>");
        await tap("Save");
        expect(stored().notes[0].bodyHtml).toBe("<div><b>New</b></div>");
    });

    test("a link opens through expo-linking, and a failure is a toast", async () => {
        openURL.mockRejectedValue(new Error("No browser"));
        await openApp("/note/note/edit", SCHOOL, rows);
        await tap("Open Reference 1");
        expect(openURL).toHaveBeenCalledWith("https://example.org");
        expect(screen.getByText("Could not open the link")).toBeOnTheScreen();
    });
});

describe("the ad slot", () => {
    const banner = () => Promise.resolve({text: "Fixed banner"});
    const failure = () => Promise.reject(new Error("Offline"));

    test.each([
        ["shows a banner, asked for as non-personalised and nothing else", true, banner, ["Ad: Fixed banner"]],
        ["stays empty and silent on an error", true, failure, []],
        ["asks for nothing without consent", false, banner, []],
    ])("%s", async (_, adConsent, standIn, shown) => {
        adSlot.load = jest.fn(standIn);
        await openApp("/", gradebook([[70]], {adConsent}));
        expect(adSlot.load.mock.calls).toEqual(adConsent ? [[{nonPersonalised: true}]] : []);
        expect(screen.queryAllByTestId(/^(ad|toast)$/).map(({children}) => children.join(""))).toEqual(shown);
    });
});

test.each([
    ["/grades", "Add a year"],
    ["/year/create", "Which year do you want to add?"],
    ["/semester/y1s1/edit", "What should change in this semester?"],
    ["/report-card", "Which report card do you want to add?"],
    ["/plan/create", "Minutes per week"],
    ["/notes", "No notes yet."],
    ["/settings", "Allowed"],
    ["/erase", "Erase everything"],
])("%s opens", async (url, text) => {
    await openApp(url, SCHOOL);
    expect(screen.getByText(text)).toBeOnTheScreen();
});
