import {useShown} from "./screenState";

export const useBook = () => useShown((state) => state.book);
export const useSettings = () => useShown((state) => state.book.settings);
export const useReminders = () => useShown((state) => state.reminders);
