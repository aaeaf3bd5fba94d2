import "@expo/metro-runtime";
import "expo";
import {start} from "@/store/start";

// SQLite's worker can start only while the page is idle. Loading the screens as a second file gives it that moment.
start();
import("expo-router/entry");
