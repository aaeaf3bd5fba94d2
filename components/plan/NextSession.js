import {useNow} from "@/components/hooks/useNow";
import Row from "@/components/lists/Row";
import {goTo} from "@/components/navigation/go";
import Icon from "@/components/ui/Icon";
import ReadFailure from "@/components/ui/ReadFailure";
import {dayOf, formatWeekday, toDay, toMinute} from "@/lib/common/dates";
import {showDay, useUpcoming} from "@/store/sessions";
import SessionRow from "./SessionRow";

function whenText({start}, now) {
    if (start <= toMinute(now)) {
        return "Study session under way";
    }
    return `Next session: ${dayOf(start) === toDay(now) ? "today" : formatWeekday(start)}`;
}

function openInSchedule({start}) {
    showDay(dayOf(start));
    goTo("/plan")();
}

export default function NextSession() {
    const now = useNow();
    const {data: {session, hasRunOut} = {}, failed} = useUpcoming(now);
    if (failed) {
        return <ReadFailure what="schedule" />;
    }
    return (
        <>
            {session ? <SessionRow session={session} when={whenText(session, now)} onPress={openInSchedule} /> : null}
            {hasRunOut ? (
                <Row
                    leading={<Icon name="calendar-outline" />}
                    title="Your study plan has run out"
                    detail="Make one for the next 4 weeks"
                    onPress={goTo("/plan/create")}
                />
            ) : null}
        </>
    );
}
