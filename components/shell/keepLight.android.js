import {Appearance} from "react-native";

// Android ignores `userInterfaceStyle` without expo-system-ui.
export const keepLight = () => Appearance.setColorScheme("light");
