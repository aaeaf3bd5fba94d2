import {gradebook, note, subject} from "../tests/support/school.js";
import {expect, test} from "./support/test.js";

test("a school year with every default", async ({student, page}) => {
    async function on(year, month, day) {
        await page.clock.setSystemTime(
            await page.evaluate((date) => new Date(...date).getTime(), [year, month - 1, day, 10]),
        );
        await page.goto("/");
    }
    async function moveOn(name) {
        await student.tap(`Start ${name}`);
        await expect(student.part("toast")).toContainText(`${name} has started`);
    }
    async function addMarks(name, ...marks) {
        for (const Mark of marks) {
            await student.tap(`Add a mark to ${name}`);
            await student.save({Mark});
        }
    }

    await student.firstRun("Out of 20", "3 semesters", "Semester 1");
    await student.tap("Add your first subject");
    await student.save({Name: "Math"});
    await student.tap("Add a subject");
    await student.save({Name: "Art"});
    await addMarks("Math", 12, "7/10");
    await addMarks("Art", 13.08);

    await on(2027, 2, 1);
    await moveOn("Semester 2");
    await addMarks("Art", 7);
    await expect(student.part("headline")).toContainText("Semester 2 is heading for about");
    await expect(student.part("remarks")).toContainText("Early estimate for next semester: 0.96 / 20");
    await addMarks("Art", 19);
    await addMarks("Math", 14.14);

    await on(2027, 5, 10);
    await moveOn("Semester 3");
    await expect(student.part("headline")).toContainText("Predicted average for Semester 314.10");
    await expect(student.part("remarks")).toContainText("This year is heading for about 13.57");
    await addMarks("Math", 15);

    await on(2027, 9, 2);
    await moveOn("2027–28 · Semester 1");
    await expect(student.button(/^(Math|Art)/)).toHaveCount(2);
    await expect(student.part("predicted")).toHaveText("15.83");
});

test("a year that is named as an earlier one is filed before, and Home stays", async ({student}) => {
    await student.open("/grades", gradebook([[73]]));
    await student.tap("Add a year");
    await student.fill({Name: "2026–27 "});
    await student.tap("Save");
    await expect(student.text("There is already a year called 2026–27.")).toBeVisible();
    await student.save({Name: "2025–26"});
    await student.tap(/^2025–26/);
    await student.tap("Add a semester");
    await student.save();
    await student.tap(/^Semester 1 1 Sep 2025/);
    await student.addSubject("Math", [[60, 100]]);
    await student.tab("Home");

    await expect(student.button("Current semester: 2026–27 · Semester 1")).toBeVisible();
    await expect(student.part("remarks")).toContainText("Rising by 13.00");
});

test("renaming a subject takes its notes and history along", async ({student}) => {
    await student.open("/subject/y1s2j1", gradebook([[70, [subject("Math")]]]), {
        notes: [note("old", "y1s1j1", "Algebra")],
    });
    await student.tap("Edit subject");
    await student.fill({Name: "Maths"});
    await expect(student.page.getByRole("switch", {name: /Also rename Math in 1 other semester/})).toBeChecked();
    await student.save();
    await student.tap("Notes for Maths");

    await expect(student.part("note")).toContainText("AlgebraMaths");
});

test("a date's error goes when the other date is corrected", async ({student}) => {
    await student.open("/semester/y1s1/edit", gradebook([[70]]));
    await student.tap(/^End date/);
    await student.inDialog("Tuesday 1 Dec 2026");
    await student.tap(/^Start date/);
    for (let month = 0; month < 3; month++) {
        await student.tap("Next month");
    }
    await student.inDialog("Thursday 10 Dec 2026");
    await student.tap("Save");
    await expect(student.text("The end cannot be before the start.")).toBeVisible();
    await student.tap(/^Start date/);
    await student.inDialog("Tuesday 1 Dec 2026");

    await expect(student.text("The end cannot be before the start.")).toBeHidden();
});
