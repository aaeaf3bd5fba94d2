import {renewAnswers} from "./answers";
import {syncReminders} from "./reminders";

export const ALL_TOPICS = ["sessions", "notes"];

/** Ends a write that reached `topics`, with its `changes` to the state. Reminders follow sessions, and may `ask`. */
export async function showWrite(topics, {ask, ...changes} = {}) {
    await renewAnswers(topics, changes);
    if (topics.includes("sessions")) {
        syncReminders({ask});
    }
}
