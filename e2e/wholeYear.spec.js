import {expect, test} from "./support/test.js";

const CATEGORIES = {Homework: 20, Quizzes: 30, Tests: 50};

test("a US student has categories by points, a final on top and last year's card in letters", async ({launch}) => {
    const student = await launch();
    await student.firstRun("4.0 GPA");
    await student.tap("Add your first subject");
    await student.fill({Name: "Math", "Target mark": 88});
    for (const [row, [name, worth]] of Object.entries(CATEGORIES).entries()) {
        await student.tap(/^Add (a|another) category/);
        await student.fill({[`Category ${row + 1} name`]: name, [`Category ${row + 1} worth (%)`]: worth});
    }
    await student.save();
    await student.tap("Add a subject");
    await student.tap(/^Use the categories of Math/);
    await student.save({Name: "English"});

    async function addMark(Mark, category, ...answers) {
        await student.tap("Add a mark to Math");
        await student.fill({Mark});
        await student.choose(`${category} ${CATEGORIES[category]}%`);
        await student.saveAnswering(...answers);
    }
    await addMark("18/20", "Homework");
    await addMark("17/20", "Quizzes");
    await addMark("43/50", "Tests");
    await addMark("10/10", "Homework", /^Yes, add up the points.*87\.17/);
    await student.tap("Add a mark to Math");
    await student.fill({Name: "Final", "Weight (%)": 20});
    await student.tap("Make room for 20%");
    await expect(student.part("toast")).toHaveText("Math stays at 87.17");

    await student.tap("Add a past report card");
    await student.select("Semester", "2025–26 · Semester 2");
    await student.select("Letter 1", "B");
    await student.select("Letter 2", "B−");
    await student.save();
    await student.page.context().close();

    const again = await launch();
    await again.page.goto("/");
    await expect(again.part("place-now")).toHaveText("Now3.7287.17%this semester");
    await expect(again.part("place-predicted")).toContainText("Predicted4.0091.33%");
    await expect(again.part("pinned")).toContainText("Transcript-style GPA3.30");
    await again.tap(/^Math/);
    await expect(again.part("current-mark")).toHaveText("Current mark87.17B+");
    await expect(again.part("target")).toContainText("Required mark: 91.34Get this on Final");
    await expect(again.part("subtotals")).toHaveText("Homework · 16%93.33Quizzes · 24%85.00Tests · 40%86.00");
    await expect(again.button("What if I get…")).toBeInViewport({ratio: 1});
});
