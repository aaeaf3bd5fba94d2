import {toDay, toMinute} from "@/lib/common/dates";
import {refuseIf} from "@/lib/common/errors";
import {existing} from "@/lib/gradebook/edits";
import {findSemester} from "@/lib/gradebook/lookup";
import {draftPlan, isReplaced, planProblem} from "@/lib/plan/draft";
import {findOverlap, overlapDays} from "@/lib/plan/sessions";
import {syncReminders} from "./reminders";
import {action, revised, useApp} from "./state";
import {useQuery} from "./useQuery";

export const useSessions = (days) => useQuery("listSessions", days, "sessionsRevision");
export const useSession = (id) => useQuery("getSession", id, "sessionsRevision");
export const useNextSession = (now) => useQuery("nextSession", toMinute(now), "sessionsRevision");

function showSessions({ask}) {
    useApp.setState(revised("sessionsRevision"));
    syncReminders({ask});
}

/** Gives the session that it overlaps, if any. An overlap does not stop the save. */
export const saveSession = action(async ({repository, newId}, values) => {
    const session = {...values, id: values.id ?? newId()};
    const overlap = findOverlap(session, await repository.listSessions(overlapDays(session)));
    await repository.saveSession(session);
    showSessions({ask: session.reminderMin !== null});
    return overlap;
});

export const setSessionStatus = action(async ({repository}, id, status) => {
    await repository.saveSession({id, status});
    showSessions({ask: false});
});

/** Gives the new sessions. */
export const applyPlan = action(async ({repository, book, newId, now}, inputs) => {
    const {semester} = existing(findSemester(book.years, book.settings.currentSemesterId));
    refuseIf(semester.subjects.length === 0 && "Add a subject before you make a plan.");
    const stored = await repository.listSessions({from: toDay(now)});
    const draft = draftPlan({...inputs, subjects: semester.subjects, maxMark: book.settings.maxMark, stored, now});
    refuseIf(planProblem(inputs, draft, now));
    const plan = {...inputs, id: newId(), semesterId: semester.id, createdAt: now.toISOString()};
    const nowMinute = toMinute(now);
    await repository.replacePlan({
        plan,
        sessions: draft.sessions.map((session) => ({...session, id: newId(), planId: plan.id})),
        replacedIds: stored.filter((session) => isReplaced(session, nowMinute)).map(({id}) => id),
    });
    showSessions({ask: true});
    return draft.sessions;
});
