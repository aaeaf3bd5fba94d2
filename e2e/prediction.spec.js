import {gradebook, subject} from "../tests/support/school.js";
import {readChart} from "./support/chart.js";
import {SAMPLE} from "./support/sample.js";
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
    "a flat line": [gradebook([[80, 80, 80]]), 80, "80.00", "Steady"],
    "an empty semester in the middle": [gradebook([[70, null, 80]]), 85, "85.00", "Rising by 5.00 a semester"],
    "clamped at the maximum": [
        gradebook([[90, 98]]),
        100,
        "100.00",
        "The trend points to 106.00; shown at the maximum, 100.00",
    ],
    "clamped at zero": [gradebook([[30, 10]]), 0, "0.00", "The trend points to -10.00; shown at the minimum, 0.00"],
    "36 semesters": [gradebook(career), 80.2, "80.20", "Rising by 0.70"],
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
        "Rising",
    ],
    "the 20 scale": [gradebook([[16, 15, 14]], {maxMark: 20}), 13, "13.00", "Falling by 1.00 out of 20"],
    "the 4.0 display": [gradebook([[90, 98]], {gpaDisplay: "four"}), 100, "4.00", "shown at the maximum"],
    "the 4.0 display on the 20 scale": [
        gradebook([[14, 15, 16]], {maxMark: 20, gpaDisplay: "four"}),
        17,
        "3.50",
        "Rising",
    ],
    "an early estimate": [
        gradebook([[80, 82, [subject("Math", [[50, 5]])]]]),
        40.67,
        "40.67",
        "5% of Semester 3 is graded",
    ],
    "36 semesters, the last in progress": [
        gradebook([...career.slice(0, -1), [78.1, 78.8, [subject("Math", [[79.5, 60]])]]]),
        80.2,
        "80.20",
        "Semester 3 is heading for about 79",
    ],
};

for (const [state, [book, mark, figure, remark]] of Object.entries(STATES)) {
    test(`the chart with ${state}`, async ({student, page}, testInfo) => {
        await student.open("/performance", book);
        await expect(student.part("remarks")).toContainText(remark);
        const isEarly = state === "an early estimate";
        await expect(student.part(isEarly ? "remarks" : "predicted")).toContainText(figure);
        await expect(student.part("line-chart")).toBeInViewport({ratio: 1});
        for (const width of [390, 320]) {
            await page.setViewportSize({width, height: 760});
            await expect(student.part("line-chart").locator("svg")).toHaveAttribute("width", String(width - 32));
            const {axis, points, predicted, range, trend, labels, badLabels} = await readChart(student);
            expect(predicted).toMatchObject({mark, dashed: true});
            expect(predicted.x - points.at(-1).x).toBeGreaterThan(30);
            expect(labels).toContain(figure);
            expect(badLabels).toEqual([]);
            for (const inner of [
                isEarly ? [mark, ...range] : [range[0], mark, range[1]],
                ...trend.map((end) => [end]),
            ]) {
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
        name: /Semester 1 of 2025–26: 70.00. Semester 2 of 2025–26: no marks. Semester 3 of 2025–26: 80.00. Predicted average for Semester 1: 85.00, likely 65 to 87/,
    });
    await expect(chart).toBeVisible();
    const {points} = await readChart(student);
    await chart.tap({position: {x: points[1].x + 9, y: 80}});
    await expect(student.part("caption")).toHaveText("Semester 3 of 2025–26: 80.00");
    await student.tap("Previous point");
    await expect(student.part("caption")).toHaveText("Semester 2 of 2025–26: no marks");
});

test("an early estimate has no direction, on Home or Performance", async ({student}) => {
    async function expectEarly() {
        await expect(student.part("headline")).toHaveText("Semester 3 is heading for about66likely 55 to 78");
        await expect(student.part("remarks")).toContainText("Early estimate for next semester: 40.67");
        await expect(student.part("remarks")).not.toContainText(/rising|falling/i);
    }
    await student.open("/", STATES["an early estimate"][0]);
    await expectEarly();
    await student.tap(/See your performance/);
    await expectEarly();
    const {points, outlook} = await readChart(student);
    expect([points.map(({fill}) => fill === "rgb(255, 255, 255)"), outlook]).toEqual([
        [false, false, true],
        [55, 78],
    ]);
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

test("a what-if follows the field and the slider, resets, and writes nothing", async ({student, page}) => {
    const field = "What-if average, out of 100";
    await student.open(
        "/performance",
        gradebook([[75, [subject("Math", [[70, 50]])], null]], {currentSemesterId: "y1s2"}),
    );
    await expect(student.part("predicted")).toHaveText("65.00");
    const before = await readBytes(page);

    await student.fill({[field]: "80,0"});
    await expect(student.part("what-if")).toContainText(
        "If Semester 2 ends on 80.00, the trend for Semester 3 is 85.00.",
    );
    expect(await readChart(student)).toMatchObject({predicted: {mark: 65}, supposed: [80, 85]});

    await student.fill({[field]: "90"});
    await expect(student.text("The average must be a number from 35 to 85.")).toBeVisible();
    await page.getByRole("slider").click({position: {x: 2, y: 22}});
    await expect(student.field(field)).toHaveValue("35");

    await student.tap("Reset");
    await expect(student.field(field)).toHaveValue("");
    expect((await readBytes(page)).equals(before)).toBe(true);
});

test("the what-if's slider stays under the finger, and its field names its unit", async ({student, page}) => {
    await student.open("/performance", gradebook([[70, 75, 80]], {gpaDisplay: "four"}));
    await expect(student.part("what-if")).toContainText("Out of 100");
    const box = await page.getByRole("slider").boundingBox();
    await page.mouse.move(box.x + box.width * 0.85, box.y + 22);
    await page.mouse.down();
    for (const share of [0.6, 0.02, 0.98]) {
        await page.mouse.move(box.x + box.width * share, box.y + 22, {steps: 3});
        await expect(student.part("what-if")).toContainText("If next semester ends on");
        expect(await page.getByRole("slider").boundingBox()).toEqual(box);
    }
});

test("a subject has its outlook, and trying a mark saves nothing", async ({student, page}) => {
    await student.open("/subject/y2s2j1", ...SAMPLE);
    await expect(student.part("subject-outlook")).toContainText(
        "Heading for about 75, likely 70 to 80. Reaching 82: very unlikely.",
    );
    await expect(student.part("line-chart")).toBeInViewport({ratio: 1});
    const before = await readBytes(page);
    await student.tap("What if I get…");
    await student.fill({"Mark to try, out of 100": "19/20"});

    await expect(student.part("tried")).toHaveText(
        /MathNow 75.7982.19Semester 2 averageNow 78.8181.55Predicted.*Now 80.3183.05/,
    );
    expect((await readBytes(page)).equals(before)).toBe(true);
});

test("a year's goal says what is needed, and follows a change of scale", async ({student}) => {
    await student.open("/performance", gradebook([[13.04, 13.57, null]], {maxMark: 20, semesterCount: 3}));
    await student.tap("Set a goal for the year");
    await student.save({"Goal, out of 20": 14});
    await expect(student.part("year")).toContainText(
        "This year is heading for about 13.57.For 14 this year you need 15.39 in Semester 3.",
    );
    await student.tab("Settings");
    await student.choose("Out of 100");
    await student.inDialog("Rescale");
    await student.tab("Home");

    await expect(student.part("remarks")).toContainText("For 70 this year you need 76.95 in Semester 3.");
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
    await expect(student.part("bar-chart")).toContainText("Math60.00");
    await expect(student.page.getByText(/(Best|Weakest) subject/)).toHaveCount(0);
});
