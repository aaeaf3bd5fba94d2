import {gradebook, subject} from "../tests/support/school.js";
import {SAMPLE} from "./support/sample.js";
import {expect, test} from "./support/test.js";

test("the generator says when subjects or hours are missing", async ({student, page}) => {
    await student.open("/plan/create", gradebook([[[subject("Math"), subject("Art", [[99, 50]])], null]]));
    await expect(student.text("Add a subject first")).toBeVisible();
    await student.tap("Back");
    await student.select("Current semester", "2026–27 · Semester 1");
    await student.tab("Plan");
    await student.tap("Make a study plan");
    for (const slider of await page.getByRole("slider").all()) {
        await student.slideToZero(slider);
    }
    await expect(student.text("You have no study hours yet. Give at least one day some time.")).toBeVisible();
    await student.tap("More time on Sunday");
    await student.choose("25 min");
    await expect(student.part("preview")).toContainText("No session for Art.");
});

test("sessions are marked, edited and deleted from the sheet", async ({student}) => {
    await student.open("/", ...SAMPLE);
    await student.tap(/Thursday 7 January · 16:00/);
    await expect(student.part("pinned")).toHaveText("Planned 135 minDone 45 min");
    await student.tap(/^Math/);
    await student.inDialog("Mark as done");
    await expect(student.part("pinned")).toHaveText("Planned 135 minDone 90 min");

    await student.tap(/^History/);
    await student.inDialog("Edit");
    await student.fill({"Start time": "4:30 pm"});
    await expect(student.part("overlap")).toContainText("overlaps Math, 16:00–16:45");
    await student.save();
    await student.tap(/^History 16:30–17:15/);
    await student.inDialog("Mark as skipped");
    await expect(student.button(/^History/)).toContainText("Skipped");

    await student.tap(/^English/);
    await student.inDialog("Delete");
    await expect(student.text("Delete this English session?")).toBeVisible();
    await student.inDialog("Delete");
    await expect(student.part("pinned")).toHaveText("Planned 90 minDone 45 min");
    await student.tab("Home");
    await expect(student.text("Next study session")).toBeHidden();
});

for (const timezoneId of ["Europe/Paris", "America/Los_Angeles", "Pacific/Auckland"]) {
    test.describe(timezoneId, () => {
        test.use({timezoneId});

        test("picked dates do not slip, and a plan stays at 16:00 across the clock change", async ({student}) => {
            await student.open("/plan?week=2027-03-29", gradebook([[70]]));
            await student.tap("Make a study plan");
            await student.tap("Start date: 6 Jan 2027");
            await expect(student.button("Tuesday 5 Jan 2027")).toBeDisabled();
            await student.tap("Next month");
            await student.tap("Next month");
            await student.inDialog("Friday 12 Mar 2027");
            await student.tap("Apply");
            await student.tap("Thursday 1 Apr 2027, 3 sessions");
            await expect(student.text("Thursday 1 April")).toBeVisible();
            await expect(student.part("session")).toHaveText([/16:00–16:45/, /16:45–17:30/, /17:30–18:15/]);
            const firsts = (await student.stored()).sessions
                .filter(({reminderMin}) => reminderMin)
                .map(({start}) => start);
            expect([firsts[0], firsts.at(-1), firsts.length]).toEqual(["2027-03-12T16:00", "2027-04-08T16:00", 20]);
            expect(firsts.filter((start) => !start.endsWith("T16:00"))).toEqual([]);
        });
    });
}
