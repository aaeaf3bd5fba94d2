import {useNavigation} from "@react-navigation/native";
import {useCallback, useSyncExternalStore} from "react";
import {useApp} from "./state";

const CATCH_UP_MS = 300;

/**
 * A part of the state, for a screen. The screen in front hears of a change at once. Covered ones catch up a moment
 * later, or as they come to the front, so a save costs the same however many screens are open.
 */
export function useScreenState(select) {
    const navigation = useNavigation();

    const subscribe = useCallback(
        (notify) => {
            let timer;
            const stopChanges = useApp.subscribe(() => {
                clearTimeout(timer);
                if (navigation.isFocused()) {
                    notify();
                } else {
                    timer = setTimeout(notify, CATCH_UP_MS);
                }
            });
            const stopFocus = navigation.addListener("focus", notify);
            return () => {
                clearTimeout(timer);
                stopChanges();
                stopFocus();
            };
        },
        [navigation],
    );

    return useSyncExternalStore(subscribe, () => select(useApp.getState()));
}

export const useBook = () => useScreenState((state) => state.book);
export const useReminders = () => useScreenState((state) => state.reminders);
