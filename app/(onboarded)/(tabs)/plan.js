import {router, useLocalSearchParams} from "expo-router";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import {useNow} from "@/components/hooks/useNow";
import {attempt} from "@/components/overlays/attempt";
import Schedule from "@/components/plan/Schedule";
import {showSessionActions} from "@/components/plan/showSessionActions";
import {addDays, dayOrToday, mondayOf, toDay} from "@/lib/common/dates";
import {useReminders} from "@/store/hooks";
import {setSessionStatus, useSessions} from "@/store/sessions";

function handleSession(session) {
    showSessionActions(session, {
        onStatus: (status) => attempt(() => setSessionStatus(session.id, status)),
        onDelete: () => confirmDelete("sessions", {id: session.id, name: `this ${session.subjectName} session`}),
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
