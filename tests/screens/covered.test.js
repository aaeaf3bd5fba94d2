import {router} from "expo-router";
import {act, fireEvent, screen} from "expo-router/testing-library";
import {deleteRecord, saveAssessment} from "@/store/gradebook";
import {useApp} from "@/store/state";
import {openApp, SCHOOL, settle, tap, type} from "../support/renderApp";
import {note, session} from "../support/school";

const ANYWHERE = {includeHiddenElements: true};
const [TEST] = SCHOOL.years[0].semesters[2].subjects[0].assessments;
const ROWS = {sessions: [session("session", "y1s3j1", "2027-01-07T16:00")], notes: [note("note", "y1s3j1", "Verbs")]};

const homeAverage = () => screen.getByTestId("now", ANYWHERE);

async function changeMarkOverHome() {
    await openApp("/", SCHOOL);
    act(() => router.navigate("/subject/y1s3j1"));
    await act(() => saveAssessment({...TEST, mark: 55}));
    expect(screen.getByTestId("current-mark")).toHaveTextContent("Current mark55.00");
}

function openTab(name) {
    fireEvent.press(screen.getByLabelText(name));
}

test("a covered screen is right as soon as it is back", async () => {
    await changeMarkOverHome();
    act(() => router.back());
    expect(homeAverage()).toHaveTextContent("55.00");
});

test("a deleted subject's sessions and notes are gone from the first frame of their tabs", async () => {
    const {db} = await openApp("/plan", SCHOOL, ROWS);
    expect(screen.getByTestId("session")).toBeOnTheScreen();
    openTab("Notes");
    await settle();
    expect(screen.getByTestId("note")).toBeOnTheScreen();
    openTab("Settings");
    await act(() => deleteRecord("subjects", "y1s3j1"));

    db.failWhen = () => true;
    openTab("Plan");
    expect(screen.queryByTestId("session")).toBeNull();
    expect(screen.getByText("Planned 0 min")).toBeOnTheScreen();
    openTab("Notes");
    expect(screen.queryByTestId("note")).toBeNull();
    await settle();
});

test("a note's form reads it anew each time, and the state keeps no body", async () => {
    await openApp("/notes", SCHOOL, ROWS);
    await tap(/^Verbs/);
    await type("Title", "Nouns");
    await tap("Save");
    expect(useApp.getState().notes.map(Object.keys)).toEqual([["id", "subjectId", "title", "updatedAt"]]);
    await tap(/^Nouns/);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Nouns");
});
