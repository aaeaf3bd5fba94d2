import {clamp} from "es-toolkit/math";
import {StyleSheet, View} from "react-native";
import {useScaledWidth} from "@/components/hooks/useScaledWidth";
import IconButton from "@/components/inputs/IconButton";
import RangeSlider from "@/components/inputs/RangeSlider";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";
import {WEEKDAYS} from "@/lib/common/dates";
import {RANGES} from "@/lib/common/limits";

const {min, max, step} = RANGES.hours;

/** The buttons do what the slider does, without a drag. */
export default function HoursSliders({value: week, onChange}) {
    const nameWidth = useScaledWidth(90);
    return (
        <View>
            {WEEKDAYS.map((name, weekday) => {
                const hours = week[weekday];
                const setHours = (next) =>
                    onChange(week.map((old, day) => (day === weekday ? clamp(next, min, max) : old)));
                return (
                    <Wrap key={name} style={styles.day}>
                        <View style={{minWidth: nameWidth}}>
                            <AppText>{name}</AppText>
                            <AppText variant="detail">{`${hours} ${hours === 1 ? "hour" : "hours"}`}</AppText>
                        </View>
                        <View style={styles.controls}>
                            <IconButton
                                icon="remove"
                                label={`Less time on ${name}`}
                                onPress={() => setHours(hours - step)}
                            />
                            <RangeSlider
                                label={`Hours on ${name}`}
                                {...RANGES.hours}
                                value={hours}
                                onChange={setHours}
                            />
                            <IconButton
                                icon="add"
                                label={`More time on ${name}`}
                                onPress={() => setHours(hours + step)}
                            />
                        </View>
                    </Wrap>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    day: {gap: 0, marginBottom: space.tiny},
    controls: {flexDirection: "row", flexGrow: 1, flexBasis: 190},
});
