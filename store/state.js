import {randomUUID} from "expo-crypto";
import pLimit from "p-limit";
import {create} from "zustand";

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
