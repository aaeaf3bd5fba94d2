import {randomUUID} from "expo-crypto";
import pLimit from "p-limit";
import {create} from "zustand";
import {changedRecords} from "@/lib/gradebook/changes";

/**
 * `book` is the gradebook, once it has been read; `problem` says why it could not be.
 * Sessions and notes stay in the database; `answers` holds only those that a screen shows.
 */
export const useApp = create(() => ({
    connection: null,
    repository: null,
    book: null,
    problem: null,
    answers: {},
    dayPick: null,
    reminders: {permission: null, wanted: false},
}));

export const useBook = () => useApp((state) => state.book);
export const useSettings = () => useApp((state) => state.book.settings);
export const useReminders = () => useApp((state) => state.reminders);

const inTurn = pLimit(1);

/**
 * Makes an action from `work(tools, ...args)`. Actions take turns, so each checks its rules against the result of the
 * one before. They set state only after their write has succeeded.
 */
export const action =
    (work) =>
    (...args) =>
        inTurn(() => {
            const {repository, book} = useApp.getState();
            return work({repository, book, newId: randomUUID, now: new Date()}, ...args);
        });

/** Makes an action from a gradebook edit: it saves the records that changed, shows the result, and gives both gradebooks. */
export function editing(edit, show = (book) => useApp.setState({book})) {
    return action(async ({repository, book, ...context}, values) => {
        const next = edit(book, values, context);
        await repository.saveChanges(changedRecords(book, next));
        await show(next);
        return {before: book, after: next};
    });
}
