import {act, fireEvent, renderRouter, screen} from "expo-router/testing-library";
import {useOverlays} from "@/components/overlays/overlays";
import {start} from "@/store/start";
import {NOW, prepareDevice} from "./device";
import {gradebook, subject} from "./school";

export const SCHOOL = gradebook([[70, 75, [subject("Math", [[80, 40]], {targetMark: 85})]]]);

// Any console error fails the test.
beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => {
    const errors = console.error.mock.calls;
    console.error.mockRestore();
    expect(errors).toEqual([]);
});

/** Lets queued writes and their reminders finish. */
export async function settle() {
    for (let round = 0; round < 3; round++) {
        await act(() => jest.advanceTimersByTimeAsync(200));
    }
}

export async function showApp(url) {
    useOverlays.setState(useOverlays.getInitialState());
    renderRouter("./app", {initialUrl: url});
    jest.setSystemTime(NOW);
    // The root layout starts the app as it loads, which it does only for a file's first test.
    start();
    await settle();
}

export async function openApp(url, ...contents) {
    const device = await prepareDevice(...contents);
    await showApp(url);
    return device;
}

export async function tap(name, role = "button") {
    fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
    await settle();
}

export async function type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
}
