import "@expo/metro-runtime";
import "expo";
import {launch} from "@/store/start";

// SQLite's worker can start only while the page is idle. Loading the screens as a second file gives it that moment.
// Together with the transform in metro.config.cjs, this takes about a fifth off a start.
launch();
import("expo-router/entry");
