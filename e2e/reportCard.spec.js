import {gradebook, subject} from "../tests/support/school.js";
import {expect, test} from "./support/test.js";

const NAMES = ["Math", "English", "History", "Biology", "French", "Physics", "Art", "Music"];

test("8 new subjects take two taps from Home", async ({student, page}) => {
    await student.firstRun();
    await student.tap("Add a past report card");
    await expect(student.field("Subject 1")).toBeFocused();
    await student.typeOn(...NAMES.flatMap((name, row) => [name, row === 0 ? 3 : 1, row === 0 ? 80 : 70]));
    await page.screenshot({path: test.info().outputPath("filled.png")});
    await student.tap("Save");
    await expect(student.part("predicted")).toHaveText("73.00");
    expect((await student.stored()).assessments.map(({weight}) => weight)).toEqual(Array(8).fill(100));
});

test("8 prefilled subjects take two taps from Home, and a row with no mark is skipped", async ({student}) => {
    await student.open("/", gradebook([[NAMES.map((name) => subject(name, [[80, 100]]))]]));
    await student.tap("Add a past report card");
    await expect(student.field("Subject 8")).toHaveValue("Music");
    await student.typeOn(70, 70, 70, "", 70, 70, 70, 70);
    await student.tap("Save");
    await expect(student.part("predicted")).toHaveText("90.00");
    await expect(student.button("Current semester: 2026–27 · Semester 1")).toBeVisible();
    expect(await student.stored()).toMatchObject({subjects: {length: 15}, settings: [{currentSemesterId: "y1s1"}]});
});

test("an earlier year entered second gives the right trend, and keeps what was typed", async ({student}) => {
    await student.open("/performance", gradebook([[80]]));
    await student.tap("Add a past report card");
    await student.fill({"Final mark 1": 70});
    await student.select("Semester", "2025–26 · Semester 1");
    await student.save();

    await expect(student.part("toast")).toHaveText("Saved 1 final mark in 2025–26 · Semester 1.");
    await expect(student.part("predicted")).toHaveText("85.00");
    await student.tap("Add a past report card");
    await expect(student.button("Semester: 2025–26 · Semester 2")).toBeVisible();
});

test("a subject with assessments is locked, and says why", async ({student, page}) => {
    await student.open("/year/y1", gradebook([[[subject("Math", [[80, 40]]), subject("Art")], 90]]));
    await student.tap("Add a past report card");
    await student.select("Semester", "2026–27 · Semester 1");
    await expect(student.text("Already has assessments. Change them under Grades.")).toBeVisible();
    await expect(student.field("Subject 1")).toHaveValue("Art");
    await student.fill({"Final mark 1": "B+", "Subject 2": "math", "Final mark 2": 50});
    await student.tap("Save");
    await expect(student.text("Type one number from 0 to 100, like 72.5.")).toBeVisible();
    await expect(student.text("Math already has assessments in this semester.")).toBeVisible();
    await page.screenshot({path: test.info().outputPath("errors.png")});
    await student.fill({"Final mark 2": ""});
    await expect(student.text("Math already has assessments in this semester.")).toBeHidden();
    await student.save({"Final mark 1": "12/20"});
    await expect(student.button(/^Semester 1/)).toContainText("70.00");
});

test("an edited coefficient survives a change of semester", async ({student}) => {
    await student.open("/report-card", gradebook([[[subject("Math", [], {coefficient: 3}), subject("Art")]]]));
    await student.fill({"Coefficient 1": 1});
    await student.tap(/^Semester:/);
    await expect(student.page.getByRole("radio").last()).toHaveAccessibleName("2026–27 · Semester 1 (current)");
    await expect(student.page.getByRole("radio", {checked: true})).toBeInViewport();
    await student.choose("2025–26 · Semester 1");
    await student.save({"Final mark 1": 90, "Final mark 2": 50});

    await expect(student.part("predicted")).toHaveText("70.00");
});
