// How expo-file-system's pickers behave on Android.

export const CANCELLED = "ERR_PICKER_CANCELLED";

/** The picked file is the student's own, so it stays. */
export function releasePicked() {}
