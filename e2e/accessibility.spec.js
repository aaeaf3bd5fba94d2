import AxeBuilder from "@axe-core/playwright";
import {SAMPLE, SCREENS} from "./support/sample.js";
import {expect, test} from "./support/test.js";

async function seriousFaults(page) {
    const {violations} = await new AxeBuilder({page}).analyze();
    return violations
        .filter(({impact}) => ["serious", "critical"].includes(impact))
        .map(({id, nodes}) => `${id}: ${nodes.map(({html}) => html.slice(0, 200)).join("\n")}`);
}

/** Doubles each font size that a phone's text setting would. Icons, charts and tab labels keep theirs. */
function doubleText() {
    const rules = [...document.styleSheets]
        .flatMap((sheet) => [...sheet.cssRules])
        .filter((rule) => rule.style?.fontSize.endsWith("px"));
    const fixed = [...document.querySelectorAll('[role="tab"] *')].map((label) => [
        label,
        getComputedStyle(label).fontSize,
    ]);
    rules.forEach(({style}) => (style.fontSize = `${2 * parseFloat(style.fontSize)}px`));
    fixed.forEach(([label, size]) => (label.style.fontSize = size));
}

function clippedTexts() {
    return [...document.querySelectorAll('[dir="auto"]')]
        .filter(
            (text) =>
                text.checkVisibility() && !text.closest('h1, [role="tab"]') && text.style.fontFamily !== "ionicons",
        )
        .filter((text) => {
            const {left, right} = text.getBoundingClientRect();
            return (
                left < -1 ||
                right > window.innerWidth + 1 ||
                (text.tagName !== "INPUT" && text.scrollWidth > text.clientWidth + 1)
            );
        })
        .map((text) => text.textContent);
}

function smallTargets() {
    return [
        ...document.querySelectorAll('button, input, [role="radio"], [role="tab"], [role="switch"], [role="checkbox"]'),
    ]
        .filter((control) => control.checkVisibility() && !control.closest("[inert]"))
        .filter((control) => control.offsetHeight < 44 || control.offsetWidth < 44)
        .map((control) => control.ariaLabel ?? control.textContent);
}

async function check(page, testInfo) {
    expect(await seriousFaults(page)).toEqual([]);
    expect(await page.evaluate(smallTargets)).toEqual([]);
    await page.setViewportSize({width: 320, height: 640});
    await expect.poll(() => page.evaluate(clippedTexts)).toEqual([]);
    await page.screenshot({path: testInfo.outputPath("narrow.png")});
    await page.setViewportSize({width: 390, height: 844});
    await page.evaluate(doubleText);
    await expect.poll(() => page.evaluate(clippedTexts)).toEqual([]);
    await page.screenshot({path: testInfo.outputPath("large-text.png")});
}

test("first run passes axe, and fits a narrow screen and 200% text", async ({student, page}, testInfo) => {
    await page.goto("/");
    await expect(student.button("Start")).toBeVisible();
    await check(page, testInfo);
    await student.tap("Start");
    await expect(student.button("Add your first subject")).toBeVisible();
    expect(await seriousFaults(page)).toEqual([]);
});

for (const [url, landmark, more] of SCREENS) {
    for (const opened of more ? [null, more] : [null]) {
        test(`${url}${opened ? ` after ${opened}` : ""} passes axe, and fits a narrow screen and 200% text`, async ({
            student,
            page,
        }, testInfo) => {
            await student.open(url, ...SAMPLE);
            await expect(student.text(landmark)).toBeVisible();
            if (opened) {
                await student.tap(opened);
            }
            await check(page, testInfo);
        });
    }
}

test("the longest names fit a narrow screen everywhere", async ({student, page}) => {
    const rename = (table) => `UPDATE ${table} SET name = substr(name || printf('%.40c', 'W'), 1, 40);`;
    const sql = ["years", "semesters", "subjects", "assessments"].map(rename).join("");
    await page.setViewportSize({width: 320, height: 640});
    await student.open("/", SAMPLE[0], {...SAMPLE[1], sql});
    for (const [url, landmark] of SCREENS) {
        await page.goto(url);
        await expect(student.text(landmark)).toBeVisible();
        await expect.poll(() => page.evaluate(clippedTexts), {message: url}).toEqual([]);
    }
});

test("the sheet works with reduced motion", async ({student, page}) => {
    await page.emulateMedia({reducedMotion: "reduce"});
    await student.open("/subject/y2s2j1", ...SAMPLE);
    await student.tap("Actions for Quiz");
    await student.inDialog("Change mark");
    await expect(student.field("Mark")).toBeFocused();
});
