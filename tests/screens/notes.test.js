import {openURL} from "expo-linking";
import {act, fireEvent, screen} from "expo-router/testing-library";
import {Platform} from "react-native";
import {EDITOR_PAGE} from "@/components/notes/page/editorPage";
import {patchPage} from "@/components/notes/page/patchPage";
import {deleteRecord} from "@/store/gradebook";
import manifest from "../../package.json";
import {openApp, SCHOOL, settle, tap, type} from "../support/renderApp";
import {gradebook, note, subject} from "../support/school";

jest.mock("expo-linking", () => ({...jest.requireActual("expo-linking"), openURL: jest.fn()}));

describe("notes", () => {
    const rows = {
        notes: [note("note", "y1s1j1", "Rules")],
        references: [{id: "r", noteId: "note", title: "Site", url: "https://example.org"}],
    };

    test("saving takes the text that the editor has not reported yet", async () => {
        const {stored} = await openApp("/note/note/edit", SCHOOL, rows);
        fireEvent.changeText(screen.getByLabelText("Note HTML"), "<div><b>New</b><img src=x></div>");
        await tap("Save");
        expect(stored().notes[0].bodyHtml).toBe("<div><b>New</b></div>");
    });

    test("the editor comes back with its text each time the system kills its web process", async () => {
        const {stored} = await openApp("/note/note/edit", SCHOOL, rows);
        for (const html of ["<div>First</div>", "<div>Second</div>"]) {
            await type("Note HTML", html);
            await tap("Kill the web process");
            expect(screen.getByLabelText("Note HTML")).toHaveDisplayValue(html);
        }
        await tap("Save");
        expect(stored().notes[0].bodyHtml).toBe("<div>Second</div>");
    });

    test("the editor's keyboard has a Done button on an iPhone, and Android needs none", async () => {
        await openApp("/note/note/edit", SCHOOL, rows);
        expect(screen.queryAllByRole("button", {name: "Keyboard: Done"})).toHaveLength(Platform.OS === "ios" ? 1 : 0);
    });

    test("saving it unchanged keeps its date, and changing only a reference moves it", async () => {
        const {stored} = await openApp("/notes", SCHOOL, rows);
        const before = stored();
        await tap(/^Rules/);
        await tap("Save");
        expect(stored()).toEqual(before);
        await tap(/^Rules/);
        await type("Reference 1 source", "p. 4");
        await tap("Save");
        expect(stored().notes[0].updatedAt > before.notes[0].updatedAt).toBe(true);
    });

    test("a saved note shows, and only the part of the filter that hid it is dropped", async () => {
        await openApp("/subject/y1s1j1/notes", gradebook([[[subject("Math"), subject("Art")]]]), rows);
        await type("Search by title", "rules");
        await tap("Add a note");
        await type("Title", "Graphs");
        await tap("Save");
        expect(screen.getByText("Graphs")).toBeOnTheScreen();
        expect(screen.getByRole("button", {name: "Subject: Math"})).toBeOnTheScreen();

        await type("Search by title", "graphs");
        await tap(/^Graphs/);
        await tap("Subject: Math");
        await tap("Art", "radio");
        await tap("Save");
        expect(screen.getByText("Graphs")).toBeOnTheScreen();
        expect(screen.getByLabelText("Search by title")).toHaveDisplayValue("graphs");
    });

    test("a note added under an old semester's filter outlives that semester, as does the filter", async () => {
        const {stored} = await openApp("/subject/y1s1j1/notes", SCHOOL);
        await tap("Add a note");
        await type("Title", "Graphs");
        await tap("Save");
        await act(() => deleteRecord("semesters", "y1s1"));
        await settle();
        expect(stored().notes).toMatchObject([{title: "Graphs", subjectId: "y1s3j1"}]);
        expect(screen.getByRole("button", {name: "Subject: Math"})).toBeOnTheScreen();
    });

    test("a link opens through expo-linking, and a failure is a toast", async () => {
        openURL.mockRejectedValue(new Error("No browser"));
        await openApp("/note/note/edit", SCHOOL, rows);
        await tap("Open Reference 1");
        expect(openURL).toHaveBeenCalledWith("https://example.org");
        expect(screen.getByText("Could not open the link")).toBeOnTheScreen();
    });
});

describe("deleting a note along with its subject", () => {
    const both = [subject("Math"), subject("Art")];
    const book = gradebook([[both], [both, [subject("MATH"), subject("Music")]]]);
    const notes = ["y1s1j1", "y2s1j1", "y2s1j2", "y2s2j2"].map((subjectId) => note(subjectId, subjectId, "Rules"));

    test.each([
        ["/year/y1", "1 note. MATH stays in another semester, but loses 1 note listed under it."],
        ["/semester/y2s1", "2 notes. MATH and Art stay in other semesters, but lose 2 notes listed under them."],
        ["/subject/y2s1j2", "1 note. Art stays in another semester, but loses 1 note listed under it."],
        ["/subject/y2s2j2", "1 note."],
    ])("from %s says which subjects of the same name lose it", async (url, text) => {
        await openApp(url, book, {notes});
        await tap(`Delete ${url.split("/")[1]}`);
        expect(screen.getByText(`${text} You cannot undo this.`, {exact: false})).toBeOnTheScreen();
    });
});

describe("the editor's page", () => {
    test("comes from one exact version of the library", () => {
        expect(manifest.dependencies["react-native-pell-rich-editor"]).toMatch(/^\d+\.\d+\.\d+$/);
    });

    test("fails to build if a patch has no place, or two", () => {
        expect(patchPage("a b", [["a", "$&"]])).toBe("$& b");
        expect(() => patchPage("a b", [["c", ""]])).toThrow("0 places for the patch at: c");
        expect(() => patchPage("a a", [["a", ""]])).toThrow("2 places for the patch at: a");
    });

    test("has scripts that still parse after the phone's Babel preset", () => {
        const scripts = [...EDITOR_PAGE.matchAll(/<script>(.*?)<\/script>/gs)].map(
            ([, source]) => new Function(source),
        );
        expect(scripts).toHaveLength(2);
    });
});
