import Database from "better-sqlite3";
import {readFileSync} from "node:fs";
import {gradebook, subject} from "../tests/support/school.js";
import {writeDatabase} from "./support/storage.js";
import {expect, test} from "./support/test.js";

async function startWithMath(launch, values) {
    const student = await launch();
    await student.firstRun();
    await student.tap("Add your first subject");
    await student.save({Name: "Math", ...values});
    return student;
}

async function addMark(student, mark, ...choices) {
    await student.tap("Add a mark to Math");
    await expect(student.field("Mark")).toBeFocused();
    await student.page.keyboard.type(String(mark));
    for (const choice of choices) {
        await student.choose(choice);
    }
    await student.save();
}

async function reopenMath(student, launch) {
    await student.page.context().close();
    const again = await launch();
    await again.page.goto("/");
    await again.tap(/^Math/);
    return again;
}

test("six marks with the defaults count alike, also after a restart", async ({launch}) => {
    const student = await startWithMath(launch);
    for (const mark of [70, 82, 64, 90, 77, 56]) {
        await addMark(student, mark);
    }
    await expect(student.part("toast")).toHaveText("Math 76.60 → 73.17");

    await expect((await reopenMath(student, launch)).part("pinned")).toHaveText("Current mark73.17");
});

test("marks out of any total are shown as they were handed back, also after a restart", async ({launch}) => {
    const student = await startWithMath(launch);
    await addMark(student, "17/20");
    await student.tap("Add a mark to Math");
    await student.fill({Mark: 31, "Out of": 30});
    await student.tap("Save");
    await expect(student.text("Mark must be from 0 to 30.")).toBeVisible();
    await student.fill({"Out of": 40});
    await expect(student.text("Mark must be from 0 to 30.")).toBeHidden();
    await student.tap(/^It counts more/);
    await student.fill({Counts: "twice"});
    await student.tap("Save");
    await expect(student.text("Type one number from 0 to 100, like 2.")).toBeVisible();
    await student.choose("×2");
    await student.save();

    const again = await reopenMath(student, launch);
    await expect(again.button(/^Assessment 1/)).toHaveText(/×1 · .*17 \/ 2085.00 \/ 100/);
    await expect(again.button(/^Assessment 2/)).toHaveText(/×2 · .*31 \/ 4077.50 \/ 100/);
    await expect(again.part("pinned")).toHaveText("Current mark80.00");
});

test("categories are made on the way and take any number of marks, also after a restart", async ({launch}) => {
    const student = await startWithMath(launch, {"Target mark": 90});
    await student.tap("Add a mark to Math");
    await student.tap(/^It counts more/);
    await student.choose("New category");
    await student.save({Mark: "18/20", "Category name": "Homework", "Category worth (%)": 20});
    await student.tap(/^Math/);
    await student.tap("Edit subject");
    await student.tap("Add another category");
    await student.fill({"Category 2 name": "Quizzes", "Category 2 worth (%)": "30%"});
    await student.tap("Add another category");
    await student.fill({"Category 3 name": "Tests", "Category 3 worth (%)": 60});
    await student.tap("Save");
    await expect(student.text("Weights in a subject cannot total more than 100%. These total 110%.")).toBeVisible();
    await student.save({"Category 3 worth (%)": 50});
    await student.tap("Back");
    await addMark(student, "17/20", "Quizzes 30%");
    await addMark(student, "43/50", "Tests 50%");
    await addMark(student, "10/10", "Homework 20%");

    const again = await reopenMath(student, launch);
    await expect(again.part("pinned")).toHaveText("Current mark87.50");
    await expect(again.part("target")).toContainText("Next mark needed: 96.00Get this on your next mark in Tests");
    await again.tap("Edit subject");
    await again.tap("Delete category 1");
    await expect(again.page.getByRole("dialog")).toContainText("You keep its 2 assessments, with no category.");
    await again.inDialog("Delete");
    await again.save();
    await expect(again.button(/^Assessment \d/)).toHaveCount(4);
});

test("used-up weights take a sixth mark in one action, which can be undone", async ({student}) => {
    await student.open(
        "/",
        gradebook([
            [
                [
                    subject(
                        "Math",
                        [70, 82, 64, 90, 77].map((mark) => [mark, 20]),
                    ),
                ],
            ],
        ]),
    );
    await expect(student.button(/^Math/)).toContainText("76.60");
    const before = await student.stored();
    await student.tap("Add a mark to Math");
    await student.fill({Mark: 56});
    await student.tap("Count it like the others");
    await expect(student.button(/^Math/)).toContainText("73.17");
    await student.tap("Undo");

    await expect(student.button(/^Math/)).toContainText("76.60");
    expect(await student.stored()).toEqual(before);
});

test("a pending mark takes three taps from Home, and setting it back can be undone", async ({student}) => {
    await student.open("/", gradebook([[[subject("Math", [[70], [null, null, {name: "Exam"}]])]]]));
    await addMark(student, 90, "Exam");
    await student.tap(/^Math/);
    await expect(student.button(/^Exam/)).toContainText("90.00");
    await student.tap("Actions for Exam");
    await student.inDialog("Set back to pending");
    await expect(student.part("toast")).toHaveText("Math 80.00 → 70.00");
    await student.tap("Undo");

    await expect(student.part("pinned")).toHaveText("Current mark80.00");
});

test("Undo does not follow the student to another screen", async ({student}) => {
    await student.open("/", gradebook([[[subject("Math")]]]));
    await addMark(student, 70);
    await expect(student.button("Undo")).toBeVisible();
    await student.tab("Grades");
    await expect(student.button("Add a year")).toBeVisible();

    await expect(student.button("Undo")).toBeHidden({timeout: 2000});
});

test("the 4.0 display adds the transcript-style GPA", async ({student}) => {
    const subjects = [98, 91, 88, 81].map((mark, index) =>
        subject(`S${index}`, [[mark]], {coefficient: index === 3 ? 2 : 1}),
    );
    await student.open("/semester/y1s1", gradebook([[subjects, 59]], {gpaDisplay: "four"}));
    await expect(student.part("pinned")).toHaveText("Semester average3.7887.80%");
    await expect(student.part("transcript")).toContainText("Transcript-style GPA3.28");
    await student.page.goto("/grades");

    await expect(student.part("transcript")).toContainText("all years2.73");
});

test("a format-1 database upgrades by itself, and its next mark counts like the others", async ({student, page}) => {
    const old = new Database(":memory:").exec(readFileSync("tests/fixtures/format-1.sql", "utf8"));
    old.exec("UPDATE assessments SET weight = 20, mark = 12 WHERE subjectId = 'math'");
    await writeDatabase(page, old.serialize());
    await page.goto("/");
    await expect(student.button(/^Math Target/)).toContainText("12.00");
    await addMark(student, 18);

    await expect(student.part("toast")).toHaveText("Math 12.00 → 14.00");
    expect(await student.stored()).toMatchObject({notes: [{title: "Équations"}], settings: [{semesterCount: 2}]});
});
