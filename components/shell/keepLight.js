/** Keeps the system's parts light in dark mode. On an iPhone, `userInterfaceStyle` in app.json already does. */
export function keepLight() {}
