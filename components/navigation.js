import {router} from "expo-router";
import {roomProblem} from "../lib/gradebook/rules";
import {showToast} from "./overlays/overlays";

/** A press handler. `navigate` does not stack a screen on itself, so a double tap opens it once. */
export const goTo = (href) => () => router.navigate(href);

export function goBack() {
    return router.canGoBack() ? router.back() : router.replace("/");
}

/** A press handler that opens the form for a new record, or names the limit if there is no room for one. */
export const goToCreate = (href, kind, siblings) => () => {
    const problem = roomProblem(kind, siblings);
    return problem ? showToast(problem) : router.navigate(href);
};
