const {AndroidConfig, withAndroidManifest} = require("expo/config-plugins");

const {ensureToolsAvailable, getMainApplicationOrThrow} = AndroidConfig.Manifest;

/** The app is in English. On a phone set to Arabic or Hebrew, a chart's labels would mirror and its points would not. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        Object.assign(getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults)).$, {
            "android:supportsRtl": "false",
            // Else the build stops if a library's manifest says otherwise.
            "tools:replace": "android:supportsRtl",
        });
        return mod;
    });
