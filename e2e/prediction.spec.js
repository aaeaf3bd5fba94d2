import {gradebook, subject} from "../tests/support/school.js";
import {readChart} from "./support/chart.js";
import {readBytes} from "./support/storage.js";
import {expect, test} from "./support/test.js";

const rename = (book, name) => ({
    ...book,
    years: book.years.map((year) => ({
        ...year,
        name,
        semesters: year.semesters.map((semester) => ({...semester, name: `${name.slice(0, 38)} ${semester.order}`})),
    })),
});
const career = Array.from({length: 12}, (_, year) => [0, 1, 2].map((term) => 55 + 2.1 * year + 0.7 * term));

const STATES = {
    "one point": [gradebook([[82]]), 82, "82.00", "based on one semester"],
    "a flat line": [gradebook([[80, 80, 80]]), 80, "80.00", "steady"],
    "an empty semester in the middle": [gradebook([[70, null, 80]]), 85, "85.00", "rising by 5.00 points per semester"],
    "clamped at the maximum": [
        gradebook([[90, 98]]),
        100,
        "100.00",
        "The trend points to 106.00; shown at the maximum, 100.00",
    ],
    "clamped at zero": [gradebook([[30, 10]]), 0, "0.00", "The trend points to -10.00; shown at the minimum, 0.00"],
    "36 semesters": [gradebook(career), 80.2, "80.20", "rising by 0.70"],
    "long names": [
        rename(
            gradebook([
                [70, 72],
                [74, 76, null],
            ]),
            "International Baccalaureate preparations",
        ),
        78,
        "78.00",
        "rising",
    ],
    "the 20 scale": [gradebook([[16, 15, 14]], {maxMark: 20}), 13, "13.00", "falling by 1.00 points out of 20"],
    "the 4.0 display": [gradebook([[90, 98]], {gpaDisplay: "four"}), 100, "4.00", "shown at the maximum"],
    "the 4.0 display on the 20 scale": [
        gradebook([[14, 15, 16]], {maxMark: 20, gpaDisplay: "four"}),
        17,
        "3.50",
        "rising",
    ],
    "an early estimate": [
        gradebook([[80, 82, [subject("Math", [[50, 5]])]]]),
        40.67,
        "40.67",
        "5% of its weight is graded",
    ],
};

for (const [state, [book, mark, figure, remark]] of Object.entries(STATES)) {
    test(`the chart with ${state}`, async ({student, page}, testInfo) => {
        await student.open("/performance", book);
        await expect(student.part("predicted")).toHaveText(figure);
        await expect(student.part("remarks")).toContainText(remark);
        for (const width of [390, 320]) {
            await page.setViewportSize({width, height: 760});
            await expect(student.part("line-chart").locator("svg")).toHaveAttribute("width", String(width - 32));
            const {axis, points, predicted, range, trend, labels, badLabels} = await readChart(student);
            expect(predicted).toMatchObject({mark, dashed: true});
            expect(predicted.x - points.at(-1).x).toBeGreaterThan(30);
            expect(labels).toContain(figure);
            expect(badLabels).toEqual([]);
            for (const inner of [[range[0], mark, range[1]], ...trend.map((end) => [end])]) {
                const nested = [0, axis[0], ...inner, axis[1], book.settings.maxMark];
                expect(nested).toEqual([...nested].sort((a, b) => a - b));
            }
            await page.screenshot({path: testInfo.outputPath(`${width}.png`)});
        }
    });
}

test("a tapped point is named, and a screen reader gets the same facts", async ({student, page}) => {
    await student.open("/performance", gradebook([[70, null, 80], [null]]));
    const chart = page.getByRole("img", {
        name: /Semester 1 of 2025–26: 70.00. Semester 2: no marks. Semester 3: 80.00. Predicted for Semester 1 of 2026–27: 85.00, likely 65 to 87/,
    });
    await expect(chart).toBeVisible();
    const {points} = await readChart(student);
    await chart.tap({position: {x: points[1].x + 9, y: 80}});
    await expect(student.part("caption")).toHaveText("Semester 3: 80.00");
    await student.tap("Previous point");
    await expect(student.part("caption")).toHaveText("Semester 2: no marks");
});

test("an early estimate has no direction, on Home or Performance", async ({student}) => {
    async function expectEarly() {
        await expect(student.part("headline")).toContainText("40.67Early estimate");
        await expect(student.part("remarks")).toContainText("Your earlier semesters point to 84.00");
        await expect(student.part("remarks")).not.toContainText(/rising|falling/);
    }
    await student.open("/", STATES["an early estimate"][0]);
    await expectEarly();
    await student.tap(/See your performance/);
    await expectEarly();
});

test("the explanation shows the averages, the line, the clamp and last time", async ({student}) => {
    await student.open("/performance", gradebook([[80, 88, 99]]));
    await student.tap("How is this worked out?");
    await expect(student.part("explanation")).toContainText(
        "Semester 180.0079.50Semester 288.0089.00Semester 399.0098.50Next semester–108.00",
    );
    await expect(student.part("explanation")).toContainText("the prediction stops at 100.00");
    await expect(student.part("explanation")).toContainText("the trend would have said 96.00. You got 99.00.");
});

test("a what-if follows the field and the slider, resets, and writes nothing", async ({student, page}, testInfo) => {
    await student.open("/performance", gradebook([[75, [subject("Math", [[70, 50]])], null]]));
    await expect(student.part("predicted")).toHaveText("65.00");
    const before = await readBytes(page);

    await student.fill({"What-if average": "80,0"});
    await expect(student.text("If Semester 2 ends on 80.00, the trend for Semester 3 is 85.00.")).toBeVisible();
    await expect(student.part("headline")).toContainText("85.00What-ifLikely 69 to 87");
    expect(await readChart(student)).toMatchObject({predicted: {mark: 85}, range: [69, 87]});
    await page.screenshot({path: testInfo.outputPath("what-if.png")});

    await student.fill({"What-if average": "90"});
    await expect(student.text("The average must be from 35 to 85.")).toBeVisible();
    // Moving the page under the slider stands for a first measurement that it missed.
    await page.locator("#root").evaluate((root) => (root.style.translate = "12px"));
    await page.getByRole("slider").click({position: {x: 9, y: 22}});
    await expect(student.field("What-if average")).toHaveValue("35");
    await expect(student.part("remarks")).toContainText("shown at the minimum");

    await student.tap("Reset");
    await expect(student.part("predicted")).toHaveText("65.00");
    expect((await readBytes(page)).equals(before)).toBe(true);
});

test("Performance without marks says what to do", async ({student}) => {
    await student.open("/performance", gradebook([[[subject("Math", [[null, 50]])]]]));
    await expect(student.text("Add marks to see trends")).toBeVisible();
    await expect(student.button("Add a past report card")).toBeVisible();
});

test("the bars, and the best and weakest subject, follow the chosen semester", async ({student}) => {
    await student.open(
        "/performance",
        gradebook([[60, [subject("Math", [[40, 50]]), subject("Art", [[80, 50]]), subject("Latin")]]]),
    );
    await expect(student.text("Best subject: Art (80.00)")).toBeVisible();
    await expect(student.text("Weakest subject: Math (40.00)")).toBeVisible();
    const shares = await student
        .part("bar-chart")
        .locator("path")
        .evaluateAll((bars) => bars.map((bar) => (bar.getBBox().width / bar.ownerSVGElement.clientWidth).toFixed(2)));
    expect(shares).toEqual(["0.80", "0.40"]);
    await student.select("Semester", "2026–27 · Semester 1");
    await expect(student.text("Best subject: Math (60.00)")).toBeVisible();
});
