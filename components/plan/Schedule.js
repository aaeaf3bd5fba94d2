import {useEffect, useRef} from "react";
import {useNow} from "@/components/hooks/useNow";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import Row from "@/components/lists/Row";
import AppText from "@/components/ui/AppText";
import ReadFailure from "@/components/ui/ReadFailure";
import Section from "@/components/ui/Section";
import {addDays, mondayOf, toDay} from "@/lib/common/dates";
import {formatCount} from "@/lib/common/text";
import {agendaFrom, weekOf} from "@/lib/plan/agenda";
import {reminderText} from "@/lib/plan/reminders";
import {weekMinutes} from "@/lib/plan/sessions";
import {showDay, useDayPick, useShownDay, useSessions} from "@/store/sessions";
import {useReminders} from "@/store/state";
import DayHeading from "./DayHeading";
import ScheduleHeader from "./ScheduleHeader";
import SessionRow from "./SessionRow";
import {showSessionActions} from "./showSessionActions";

/** A week of sessions, listed from the picked day on, so that this day is at the top. */
export default function Schedule() {
    const now = useNow();
    const {permission} = useReminders();
    const today = toDay(now);
    const shownDay = useShownDay(today);
    const monday = mondayOf(shownDay);
    const {data, failed, stale} = useSessions({from: monday, until: addDays(monday, 7)});
    const week = weekOf(shownDay, data ?? []);
    const sessions = week.flatMap((day) => day.sessions);
    const {planned, done} = weekMinutes(sessions);
    const hasEarlier = sessions.some(({start}) => start < shownDay);

    const list = useRef(null);
    const pick = useDayPick();
    useEffect(() => {
        list.current.scrollToOffset({offset: 0, animated: false});
    }, [pick, today]);

    const freeText =
        sessions.length > 0 ? "No sessions on this day." : "No sessions this week. Make a plan, or add one with +.";
    const renderRow = (record) =>
        record.day ? (
            <DayHeading day={record.day} isToday={record.day === today} detail={record.isFree && freeText} />
        ) : (
            <SessionRow
                session={record}
                reminder={reminderText(record, permission, now)}
                onPress={showSessionActions}
            />
        );

    const wholeWeek = hasEarlier ? (
        <Section>
            <Button secondary label="Show the whole week" onPress={() => showDay(monday)} />
        </Section>
    ) : null;
    const minutes = <AppText variant="strong">Done {formatCount(done)} min</AppText>;
    return (
        <ListScreen
            ref={list}
            header={<ScheduleHeader week={week} shownDay={shownDay} today={today} />}
            records={data && !stale ? agendaFrom(shownDay, week) : []}
            renderRow={renderRow}
            footer={failed ? <ReadFailure what="schedule" /> : wholeWeek}
            pinned={<Row strong title={`Planned ${formatCount(planned)} min`} figure={minutes} />}
        />
    );
}
