import {openURL} from "expo-linking";

export const openInBrowser = (url) => openURL(url);
