const {digest, extension} = require("./plugins/inlinedScripts.cjs");

module.exports = {
    presets: ["babel-preset-expo"],
    // The plugin ignores `digest`, but its options are part of Jest's cache key.
    plugins: [["inline-import", {extensions: [extension], digest}]],
};
