import {loadLists} from "@/database/repository";
import {syncReminders} from "@/store/reminders";
import {start} from "@/store/start";
import {useApp} from "@/store/state";
import {NOW, prepareDevice} from "./device";
import {gradebook, note, session, subject} from "./school";

export const bookInMemory = () => useApp.getState().book;

export async function expectMemoryToMatchDatabase() {
    const {repository, book, plans, sessions, sessionsFrom, notes} = useApp.getState();
    expect({book, plans, sessions, sessionsFrom, notes}).toEqual({
        book: await repository.loadGradebook(),
        ...(await repository.read(loadLists, sessionsFrom)),
    });
}

export async function startStore(...contents) {
    jest.useFakeTimers({now: NOW});
    const device = await prepareDevice(...contents);
    await start();
    await syncReminders();
    return device;
}

export const startSchool = () =>
    startStore(gradebook([[70], [[subject("French", [[80, 40]], {targetMark: 90}), subject("History")]]]), {
        sessions: [session("session", "y2s1j1", "2027-01-07T16:00")],
        notes: [note("note", "y2s1j1", "Verbs")],
    });
