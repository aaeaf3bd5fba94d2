import {test as base, chromium, expect} from "@playwright/test";
import {LAUNCH, PHONE} from "./browser.js";
import {serveBuild} from "./server.js";
import {studentOn} from "./student.js";

/** A Wednesday morning in the browser's own time zone. */
async function setClock(page) {
    await page.clock.setSystemTime(await page.evaluate(() => new Date(2027, 0, 6, 10).getTime()));
}

export const test = base.extend({
    origin: [async ({}, use) => use(await serveBuild()), {scope: "worker"}], // eslint-disable-line no-empty-pattern
    baseURL: ({origin}, use) => use(origin),

    /** Any console error, and any request that leaves the app's origin, fails the test. */
    async watch({origin}, use) {
        const faults = [];
        await use(async (context) => {
            context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
            context.on("weberror", (event) => faults.push(event.error().message));
            await context.route(
                (url) => url.origin !== origin,
                (route) => {
                    faults.push(`Request to ${route.request().url()}`);
                    return route.abort();
                },
            );
        });
        expect(faults).toEqual([]);
    },

    async student({page, watch}, use) {
        await watch(page.context());
        await setClock(page);
        await use(studentOn(page));
    },

    /** Starts a browser on a profile on disk, which lasts for the test. */
    async launch({baseURL, watch}, use, testInfo) {
        const contexts = [];
        await use(async () => {
            const context = await chromium.launchPersistentContext(testInfo.outputPath("profile"), {
                ...LAUNCH,
                ...PHONE,
                baseURL,
            });
            contexts.push(context);
            await watch(context);
            await setClock(context.pages()[0]);
            return studentOn(context.pages()[0]);
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

export {expect};
