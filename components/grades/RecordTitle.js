import {HeaderTitle} from "@react-navigation/elements";
import {colours} from "@/components/theme";
import {drawable} from "@/lib/common/text";
import {useRecordName} from "./useRecordName";

export default function RecordTitle({what, id}) {
    return <HeaderTitle tintColor={colours.onPrimary}>{drawable(useRecordName(what, id) ?? "Not found")}</HeaderTitle>;
}
