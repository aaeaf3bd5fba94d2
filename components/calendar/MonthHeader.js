import {View} from "react-native";
import {formatMonth} from "../../lib/dates";
import AppText from "../AppText";
import Pager from "../inputs/Pager";
import WeekdayNames from "./WeekdayNames";

/** The library's own header is a slider to screen readers, with its arrows hidden from them. */
export default function MonthHeader({month, addMonth}) {
    return (
        <View>
            <Pager unit="month" onStep={addMonth}>
                <AppText variant="strong">{formatMonth(month.toString("yyyy-MM-dd"))}</AppText>
            </Pager>
            <WeekdayNames />
        </View>
    );
}
