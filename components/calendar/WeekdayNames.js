import {StyleSheet, View} from "react-native";
import AppText from "@/components/ui/AppText";
import {WEEKDAYS} from "@/lib/common/dates";

export default function WeekdayNames() {
    return (
        <View aria-hidden style={styles.row}>
            {WEEKDAYS.map((name) => (
                <AppText key={name} variant="detail" style={styles.name}>
                    {name.slice(0, 2)}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row"},
    name: {flex: 1, textAlign: "center"},
});
