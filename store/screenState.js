import {createContext, use, useLayoutEffect, useState} from "react";
import {createStore, useStore} from "zustand";
import {useApp} from "./state";

/** The store that a screen reads. Outside any screen, it is the app's own. */
export const ScreenStore = createContext(useApp);

export const useShown = (selector) => useStore(use(ScreenStore), selector);

/** A store with the app's state. It stands still while it is `frozen`, and catches up before the next frame is drawn. */
export function useFreezableStore(frozen) {
    const [store] = useState(() => createStore(useApp.getState));

    useLayoutEffect(() => {
        if (frozen) {
            return undefined;
        }
        const follow = (state) => store.setState(state, true);
        follow(useApp.getState());
        return useApp.subscribe(follow);
    }, [frozen, store]);

    return store;
}
