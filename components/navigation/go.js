import {router} from "expo-router";

/** A press handler. `navigate` does not stack a screen on itself, so a double tap opens it once. */
export const goTo = (href) => () => router.navigate(href);

export function goBack() {
    return router.canGoBack() ? router.back() : router.replace("/");
}
