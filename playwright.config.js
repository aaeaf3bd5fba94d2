import {defineConfig} from "@playwright/test";
import {LAUNCH, PHONE} from "./e2e/support/browser.js";

export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 120000,
    expect: {timeout: 15000},
    use: {...PHONE, launchOptions: LAUNCH, actionTimeout: 15000, screenshot: "only-on-failure"},
});
