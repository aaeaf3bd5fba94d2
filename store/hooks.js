import {useApp} from "./state";

export const useBook = () => useApp((state) => state.book);
export const useSettings = () => useApp((state) => state.book.settings);
export const useReminders = () => useApp((state) => state.reminders);
