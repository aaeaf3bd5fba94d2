import {StyleSheet, View} from "react-native";
import WeekStrip from "@/components/calendar/WeekStrip";
import Button from "@/components/inputs/Button";
import Pager from "@/components/inputs/Pager";
import {goTo} from "@/components/navigation/go";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {formatDate, formatShortDate, toDay} from "@/lib/common/dates";
import {stepWeeks} from "@/lib/plan/agenda";
import {showDay} from "@/store/sessions";
import ReminderBanner from "./ReminderBanner";
import RunningPlan from "./RunningPlan";

export default function ScheduleHeader({week, shownDay, now}) {
    const today = toDay(now);
    return (
        <Section style={styles.header}>
            <View style={styles.buttons}>
                <Button label="Make a study plan" style={styles.wide} onPress={goTo("/plan/create")} />
                <Button
                    secondary
                    label="+"
                    aria-label="Add a session"
                    style={styles.square}
                    onPress={goTo("/session/create")}
                />
            </View>
            <RunningPlan now={now} />
            <ReminderBanner />
            <View>
                <View style={styles.weeks}>
                    <View style={styles.wide}>
                        <Pager unit="week" onStep={(step) => showDay(stepWeeks(shownDay, step, today))}>
                            <AppText variant="strong" style={styles.range}>
                                {formatShortDate(week[0].day)} – {formatDate(week.at(-1).day)}
                            </AppText>
                        </Pager>
                    </View>
                    <Button secondary label="Today" style={styles.today} onPress={() => showDay(today)} />
                </View>
                <WeekStrip days={week} today={today} selectedDay={shownDay} onPick={showDay} />
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    header: {paddingBottom: 0},
    buttons: {flexDirection: "row", gap: space.small},
    wide: {flex: 1},
    square: {minWidth: 56},
    weeks: {flexDirection: "row", alignItems: "center", marginBottom: space.tiny},
    range: {textAlign: "center"},
    today: {padding: space.small},
});
