jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("expo-sqlite", () => ({openDatabaseAsync: jest.fn()}));
jest.mock("expo-crypto", () => ({randomUUID: () => globalThis.crypto.randomUUID()}));
jest.mock("react-native-webview", () => ({WebView: require("./FakeWebView").default}));

// The library's mock reports nothing. The real sheet gives its index whenever it comes to rest, and -1 once closed.
jest.mock("@gorhom/bottom-sheet", () => ({
    ...require("@gorhom/bottom-sheet/mock"),
    __esModule: true,
    default: function BottomSheet({ref, animationConfigs, onChange, onClose, children}) {
        const {useEffect, useEffectEvent, useImperativeHandle} = require("react");
        const slide = (atRest) => setTimeout(atRest, animationConfigs.duration);
        const open = useEffectEvent(() => slide(() => onChange(0)));
        useEffect(() => {
            const timer = open();
            return () => clearTimeout(timer);
        }, []);
        useImperativeHandle(ref, () => ({
            forceClose: () =>
                slide(() => {
                    onChange(-1);
                    onClose();
                }),
        }));
        return children;
    },
}));
