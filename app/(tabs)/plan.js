import {router, useLocalSearchParams} from "expo-router";
import {attempt} from "../../components/attempt";
import {confirmDelete} from "../../components/confirmDelete";
import Schedule from "../../components/plan/Schedule";
import {showSessionActions} from "../../components/plan/showSessionActions";
import {useNow} from "../../components/useNow";
import {addDays, dayOrToday, mondayOf, toDay} from "../../lib/dates";
import {deletion} from "../../store/gradebook";
import {setSessionStatus, useSessions} from "../../store/sessions";
import {useReminders} from "../../store/useScreenState";

function handleSession(session) {
    showSessionActions(session, {
        onStatus: (status) => attempt(() => setSessionStatus(session.id, status)),
        onDelete: () =>
            confirmDelete(deletion, "sessions", {id: session.id, name: `this ${session.subjectName} session`}),
    });
}

export default function Plan() {
    const today = toDay(useNow());
    const monday = mondayOf(dayOrToday(useLocalSearchParams().week ?? today));
    return (
        <Schedule
            monday={monday}
            today={today}
            query={useSessions({from: monday, until: addDays(monday, 7)})}
            reminders={useReminders()}
            onWeek={(week) => router.setParams({week})}
            onSession={handleSession}
        />
    );
}
