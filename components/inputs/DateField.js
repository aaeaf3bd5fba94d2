import {ScrollView} from "react-native";
import MonthPicker from "@/components/calendar/MonthPicker";
import {formatDate} from "@/lib/common/dates";
import PickerField from "./PickerField";

export default function DateField({value, earliest, ...props}) {
    return (
        <PickerField icon="calendar-outline" text={formatDate(value)} {...props}>
            {(pick) => (
                <ScrollView keyboardShouldPersistTaps="handled">
                    <MonthPicker value={value} earliest={earliest} onPick={pick} />
                </ScrollView>
            )}
        </PickerField>
    );
}
