import {useNavigationContainerRef} from "expo-router";
import {useEffect} from "react";

let container = null;
let openAtDeletion = new Set();

const keysIn = (state) => state?.routes.flatMap((route) => [route.key, ...keysIn(route.state)]) ?? [];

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
