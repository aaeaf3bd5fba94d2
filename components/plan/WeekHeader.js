import {View} from "react-native";
import {formatDate, formatShortDate} from "../../lib/dates";
import AppText from "../AppText";
import WeekStrip from "../calendar/WeekStrip";
import Pager from "../inputs/Pager";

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
