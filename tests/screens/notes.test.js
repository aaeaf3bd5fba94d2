import {openURL} from "expo-linking";
import {screen} from "expo-router/testing-library";
import {openApp, SCHOOL, tap, type} from "../support/renderApp";
import {note} from "../support/school";

jest.mock("expo-linking", () => ({...jest.requireActual("expo-linking"), openURL: jest.fn()}));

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
