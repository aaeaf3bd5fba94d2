import {syncReminders} from "@/store/reminders";
import {start} from "@/store/start";
import {useApp} from "@/store/state";
import {NOW, prepareDevice} from "./device";

export const bookInMemory = () => useApp.getState().book;

export async function startStore(...contents) {
    jest.useFakeTimers({now: NOW});
    const device = await prepareDevice(...contents);
    await start();
    await syncReminders();
    return device;
}
