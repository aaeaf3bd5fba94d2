import {act} from "expo-router/testing-library";
import {AppState} from "react-native";
import {settle} from "./renderApp";

// React Native's mock records each listener, and would keep those of earlier tests.
beforeEach(() => AppState.addEventListener.mockClear());

export async function returnToApp() {
    const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
    act(() => listeners.forEach(([, listener]) => listener("active")));
    await settle();
}
