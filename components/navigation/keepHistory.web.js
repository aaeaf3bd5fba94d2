/** The browser's Back arrives as a reset, after its history has moved. Left there, the next Back would leave the app. */
export function keepHistory(heldBack) {
    if (heldBack.type === "RESET") {
        history.forward();
    }
}
