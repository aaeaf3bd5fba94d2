/** Called when a navigation action has been held back. Only a browser has a history that moves by itself. */
export function keepHistory() {}
