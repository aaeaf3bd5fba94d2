import {View} from "react-native";
import WeekStrip from "@/components/calendar/WeekStrip";
import Pager from "@/components/inputs/Pager";
import AppText from "@/components/ui/AppText";
import {formatDate, formatShortDate} from "@/lib/common/dates";

export default function WeekHeader({days, selectedDay, onPickDay, onStep}) {
    return (
        <View>
            <Pager unit="week" onStep={onStep}>
                <AppText variant="strong">
                    {formatShortDate(days[0].day)} – {formatDate(days.at(-1).day)}
                </AppText>
            </Pager>
            <WeekStrip days={days} selectedDay={selectedDay} onPick={onPickDay} />
        </View>
    );
}
