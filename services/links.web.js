import {Linking} from "react-native";

// In a browser, expo-linking would replace the app's own page, and an unsaved note with it. This opens a new tab.
export const openInBrowser = (url) => Linking.openURL(url);
