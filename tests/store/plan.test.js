import fc from "fast-check";
import {draftPlan} from "@/lib/plan/draft";
import {findOverlap} from "@/lib/plan/sessions";
import {syncReminders} from "@/store/reminders";
import {applyPlan, saveSession, setSessionStatus} from "@/store/sessions";
import {planInputs} from "../support/arbitraries";
import {NOW} from "../support/device";
import {session} from "../support/school";
import {bookInMemory, startSchool} from "../support/startStore";

const PLAN = {hoursPerWeekday: [2, 0, 0, 0, 0, 0, 0], sessionMin: 60, startDate: "2027-01-06"};

test("Apply writes the preview, and keeps every done, skipped, past and manual session", async () => {
    await fc.assert(
        fc.asyncProperty(planInputs, fc.array(fc.nat(), {minLength: 4, maxLength: 4}), async (inputs, picks) => {
            fc.pre(inputs.hoursPerWeekday.some((hours) => hours >= 2));
            const {stored} = await startSchool();
            await applyPlan({...PLAN, hoursPerWeekday: [1, 1, 1, 1, 1, 1, 1]});
            const planned = stored().sessions.filter(({planId}) => planId);
            await setSessionStatus(planned[picks[0] % 28].id, "done");
            await setSessionStatus(planned[picks[1] % 28].id, "skipped");
            await saveSession(session(undefined, "y1s1j1", `2027-01-${20 + (picks[2] % 9)}T16:20`));
            const now = new Date(NOW.getTime() + (picks[3] % 200) * 3600000);
            jest.setSystemTime(now);

            const before = stored().sessions.map(({notificationId, ...rest}) => rest);
            const kept = before.filter(
                ({status, planId, start}) => status !== "planned" || !planId || new Date(start) <= now,
            );
            const {subjects} = bookInMemory().years[1].semesters[0];
            const preview = draftPlan({...inputs, subjects, maxMark: 100, stored: before, now});
            await applyPlan(inputs);
            await syncReminders();

            expect(stored().sessions).toMatchObject([...kept, ...preview.sessions]);
            expect(preview.sessions.filter((one) => findOverlap(one, kept))).toEqual([]);
        }),
        {numRuns: 25},
    );
});
