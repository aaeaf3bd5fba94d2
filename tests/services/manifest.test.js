import {execFileSync} from "node:child_process";

// I18nUtil.kt mirrors nothing unless the manifest declares support, as Expo's template does.
test("the Android manifest that Expo generates declares no right-to-left support", () => {
    const config = execFileSync("node", ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"], {
        env: {...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1"},
    });
    const [application] = JSON.parse(config)._internal.modResults.android.manifest.manifest.application;
    expect(application.$["android:supportsRtl"]).toBe("false");
});
