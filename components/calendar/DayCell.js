import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {colours, radius} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatDate, weekdayIndex, WEEKDAYS} from "@/lib/common/dates";

const MOST_DOTS = 4;

/** A day for react-native-calendars. `marking` is {selected, today, dots, description}. */
export default function DayCell({date, earliest = "", marking = {}, onPress}) {
    const {selected = false, today, dots, description = ""} = marking;
    return (
        <Touchable
            aria-label={`${WEEKDAYS[weekdayIndex(date.dateString)]} ${formatDate(date.dateString)}${description}`}
            aria-pressed={selected}
            accessibilityState={{selected}}
            disabled={date.dateString < earliest}
            style={[styles.day, today && styles.today, selected && styles.selected]}
            onPress={() => onPress(date)}
        >
            <AppText variant={selected ? "strong" : "body"}>{date.day}</AppText>
            {dots ? (
                <View style={styles.dots}>
                    {dots.slice(0, MOST_DOTS).map((colour) => (
                        <View key={colour} style={[styles.dot, {backgroundColor: colour}]} />
                    ))}
                </View>
            ) : null}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    day: {minWidth: 0, alignSelf: "stretch", alignItems: "center", borderRadius: radius},
    today: {borderWidth: 1, borderColor: colours.accent},
    selected: {backgroundColor: colours.secondary},
    dots: {flexDirection: "row", gap: 2, height: 6},
    dot: {width: 6, height: 6, borderRadius: 3},
});
