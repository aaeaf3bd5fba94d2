import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatWeekday} from "@/lib/common/dates";

export default function DayHeading({day, isToday, detail}) {
    return (
        <View style={styles.heading}>
            <AppText variant="heading">{`${formatWeekday(day)}${isToday ? " (today)" : ""}`}</AppText>
            {detail ? <AppText variant="detail">{detail}</AppText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {paddingTop: space.medium, paddingHorizontal: space.normal},
});
