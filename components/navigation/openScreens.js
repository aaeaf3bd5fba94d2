import {CommonActions} from "@react-navigation/native";
import {useNavigationContainerRef} from "expo-router";
import {useEffect} from "react";

let container = null;
let openAtDeletion = new Set();

const keysIn = (state) => state?.routes.flatMap((route) => [route.key, ...keysIn(route.state)]) ?? [];

/** Called once, above all screens. It lets the functions below work outside a component. */
export function useOpenScreens() {
    const ref = useNavigationContainerRef();
    useEffect(() => {
        container = ref;
    }, [ref]);
}

/** Remembers the screens that are open now, in every tab. */
export function noteDeletion() {
    openAtDeletion = new Set(keysIn(container.getRootState()));
}

export const wasOpenAtDeletion = (route) => openAtDeletion.has(route.key);

const tabsIn = (state) =>
    state?.type === "tab" ? state : state?.routes.map((route) => tabsIn(route.state)).find(Boolean);

/** Starts every tab but the one in front afresh: its screens close, and forget what was typed or picked in them. */
export function resetOtherTabs() {
    const tabs = container?.isReady() && tabsIn(container.getRootState());
    if (tabs) {
        container.dispatch({...CommonActions.reset({routes: [tabs.routes[tabs.index]]}), target: tabs.key});
    }
}

/** Closes every screen and starts again from Home, so that Back cannot return to a broken one. */
export function resetToHome() {
    const [{name}] = container.getRootState().routes;
    container.resetRoot({routes: [{name}]});
}
