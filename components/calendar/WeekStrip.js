import {uniq} from "es-toolkit/array";
import {StyleSheet, View} from "react-native";
import Week from "react-native-calendars/src/expandableCalendar/week";
import {countOf} from "@/lib/common/text";
import DayCell from "./DayCell";
import WeekdayNames from "./WeekdayNames";

const THEME = {calendarBackground: "transparent"};

/** `days` is the week's seven {day, sessions}. */
export default function WeekStrip({days, today, selectedDay, onPick}) {
    const markings = days.map(({day, sessions}) => [
        day,
        {
            selected: day === selectedDay,
            // The library draws a day again only when its marking changes.
            today: day === today,
            dots: uniq(sessions.map(({colour}) => colour)),
            description: `, ${countOf(sessions.length, "session")}`,
        },
    ]);
    return (
        <View>
            <WeekdayNames />
            <Week
                current={days[0].day}
                firstDay={1}
                theme={THEME}
                style={styles.week}
                markedDates={Object.fromEntries(markings)}
                dayComponent={DayCell}
                onDayPress={({dateString}) => onPick(dateString)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    week: {marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0},
});
