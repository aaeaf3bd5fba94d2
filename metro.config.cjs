const {getDefaultConfig} = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// The note editor imports react-native-webview, which draws nothing in a browser.
config.resolver.resolveRequest = (context, name, platform) =>
    platform === "web" && name === "react-native-webview"
        ? {type: "sourceFile", filePath: require.resolve("./components/notes/WebView.web.js")}
        : context.resolveRequest(context, name, platform);

module.exports = config;
