import {HeaderTitle} from "@react-navigation/elements";
import {colours} from "@/components/theme";
import {drawable} from "@/lib/common/text";
import {useRecordPlace} from "./useRecordPlace";

export default function RecordTitle({what, id}) {
    return (
        <HeaderTitle tintColor={colours.onPrimary}>
            {drawable(useRecordPlace(what, id)[what]?.name ?? "Not found")}
        </HeaderTitle>
    );
}
