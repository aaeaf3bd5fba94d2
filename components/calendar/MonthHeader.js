import {View} from "react-native";
import Pager from "@/components/inputs/Pager";
import AppText from "@/components/ui/AppText";
import {formatMonth} from "@/lib/common/dates";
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
