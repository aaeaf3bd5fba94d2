import {useCallback} from "react";
import Calendar from "react-native-calendars/src/calendar";
import {today} from "@/lib/common/dates";
import DayCell from "./DayCell";
import MonthHeader from "./MonthHeader";

const THEME = {weekVerticalMargin: 0};

export default function MonthPicker({value, earliest, onPick}) {
    const renderDay = useCallback((props) => <DayCell {...props} earliest={earliest} />, [earliest]);
    return (
        <Calendar
            current={value}
            firstDay={1}
            hideExtraDays
            theme={THEME}
            markedDates={{[today()]: {today: true}, [value]: {selected: true, today: value === today()}}}
            customHeader={MonthHeader}
            dayComponent={renderDay}
            onDayPress={({dateString}) => onPick(dateString)}
        />
    );
}
