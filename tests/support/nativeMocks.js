jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("expo-sqlite", () => ({openDatabaseAsync: jest.fn()}));
jest.mock("expo-crypto", () => ({randomUUID: () => globalThis.crypto.randomUUID()}));
jest.mock("react-native-webview", () => ({WebView: require("./FakeWebView").default}));

// The library's mock never reports that it has closed.
jest.mock("@gorhom/bottom-sheet", () => ({
    ...require("@gorhom/bottom-sheet/mock"),
    __esModule: true,
    default: function BottomSheet({ref, onClose, children}) {
        require("react").useImperativeHandle(ref, () => ({forceClose: onClose}));
        return children;
    },
}));
