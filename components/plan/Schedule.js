import {range} from "es-toolkit/math";
import {useState} from "react";
import {StyleSheet, View} from "react-native";
import Button from "@/components/inputs/Button";
import ListScreen from "@/components/lists/ListScreen";
import Row from "@/components/lists/Row";
import {goTo} from "@/components/navigation/go";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import ReadFailure from "@/components/ui/ReadFailure";
import Section from "@/components/ui/Section";
import {addDays, dayOf, formatWeekday} from "@/lib/common/dates";
import {formatCount} from "@/lib/common/text";
import {weekMinutes} from "@/lib/plan/sessions";
import ReminderBanner from "./ReminderBanner";
import SessionRow from "./SessionRow";
import WeekHeader from "./WeekHeader";

/** A week of sessions. Tapping a day shows that day alone, and tapping it again the whole week. */
export default function Schedule({monday, today, query, reminders, onWeek, onSession}) {
    const [pickedDay, setPickedDay] = useState(null);
    const days = range(7)
        .map((offset) => addDays(monday, offset))
        .map((day) => ({day, sessions: (query.data ?? []).filter(({start}) => dayOf(start) === day)}));
    const inWeek = (wanted) => days.find(({day}) => day === wanted);
    const picked = inWeek(pickedDay);
    const {planned, done} = weekMinutes(days.flatMap(({sessions}) => sessions));
    const records = (picked ? [picked] : days).flatMap(({day, sessions}) =>
        sessions.length > 0 ? [{id: day, day}, ...sessions] : [],
    );
    const newSessionDay = (picked ?? inWeek(today) ?? days[0]).day;

    const header = (
        <Section>
            <View style={styles.buttons}>
                <Button label="Make a study plan" style={styles.wide} onPress={goTo("/plan/create")} />
                <Button
                    secondary
                    label="+"
                    aria-label="Add a session"
                    style={styles.square}
                    onPress={goTo(`/session/create?day=${newSessionDay}`)}
                />
            </View>
            <ReminderBanner {...reminders} />
            <WeekHeader
                days={days}
                selectedDay={pickedDay}
                onPickDay={(day) => setPickedDay(day === pickedDay ? null : day)}
                onStep={(step) => onWeek(addDays(monday, 7 * step))}
            />
        </Section>
    );

    const renderRow = (record) =>
        record.day ? (
            <AppText variant="heading" style={styles.day}>
                {formatWeekday(record.day)}
            </AppText>
        ) : (
            <SessionRow session={record} onPress={onSession} />
        );

    const minutes = <AppText variant="strong">Done {formatCount(done)} min</AppText>;
    return (
        <ListScreen
            header={header}
            records={records}
            renderRow={renderRow}
            emptyText={
                query.data &&
                !query.stale &&
                `No sessions ${picked ? "on this day" : "this week"}. Make a plan, or add one with +.`
            }
            footer={query.failed ? <ReadFailure what="schedule" /> : null}
            pinned={<Row strong title={`Planned ${formatCount(planned)} min`} figure={minutes} />}
        />
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: "row", gap: space.small},
    wide: {flex: 1},
    square: {minWidth: 56},
    day: {paddingTop: space.medium, paddingHorizontal: space.normal},
});
