import {dayOf, toDay, today, toMinute} from "@/lib/common/dates";
import {refuseIf} from "@/lib/common/errors";
import {existing} from "@/lib/gradebook/edits";
import {currentPlace} from "@/lib/gradebook/lookup";
import {draftPlan, planProblem} from "@/lib/plan/draft";
import {overlapDays} from "@/lib/plan/sessions";
import {queryOf} from "./answers";
import {showWrite} from "./showWrite";
import {action, useApp} from "./state";
import {useQuery} from "./useQuery";

/** Turns the schedule to a day, from any screen. */
export const showDay = (day) => useApp.setState({dayPick: {day, pickedOn: today()}});

/** A new object each time that a day is picked, even the same one. */
export const useDayPick = () => useApp((state) => state.dayPick);

/** A day that was picked holds until midnight, so an app that is left running comes back to today. */
export const useShownDay = (currentDay) =>
    useApp(({dayPick}) => (dayPick?.pickedOn === currentDay ? dayPick.day : currentDay));

export const upcomingQuery = (now) => queryOf("readUpcoming", toMinute(now), "sessions");

export const useUpcoming = (now) => useQuery(upcomingQuery(now));
export const useSessions = (days) => useQuery(queryOf("listSessions", days, "sessions"));

// A form does not read again after its own save: while it closes, it would warn of the sessions that it just wrote.
export const useSession = (id) => useQuery(queryOf("getSession", id));
export const useNearbySessions = (day) => useQuery(queryOf("listSessions", overlapDays(day)));
export const usePlanning = (now) => useQuery(queryOf("readPlanning", toDay(now)));

export const saveSession = action(async ({repository, newId}, values) => {
    await (values.id ? repository.changeSession(values) : repository.addSession({...values, id: newId()}));
    showDay(dayOf(values.start));
    await showWrite(["sessions"], {ask: values.reminderMin !== null});
});

export const setSessionStatus = action(async ({repository}, id, status) => {
    await repository.changeSession({id, status});
    await showWrite(["sessions"]);
});

/** Gives the new sessions. */
export const applyPlan = action(async ({repository, book, newId, now}, inputs) => {
    const {semester} = existing(currentPlace(book));
    refuseIf(semester.subjects.length === 0 && "Add a subject before you make a plan.");
    const {stored} = await repository.readPlanning(toDay(now));
    const draft = draftPlan({...inputs, subjects: semester.subjects, maxMark: book.settings.maxMark, stored, now});
    refuseIf(planProblem(inputs, draft, now));
    const plan = {...inputs, id: newId(), semesterId: semester.id, createdAt: now.toISOString()};
    await repository.replacePlan({
        plan,
        sessions: draft.sessions.map((session) => ({...session, id: newId(), planId: plan.id})),
        replacedIds: draft.replaced.map(({id}) => id),
    });
    showDay(dayOf(draft.sessions[0].start));
    await showWrite(["sessions"], {ask: true});
    return draft.sessions;
});
