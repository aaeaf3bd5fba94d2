import {useWatch} from "react-hook-form";
import Notice from "@/components/ui/Notice";
import {findOverlap, overlapDays, overlapText} from "@/lib/plan/sessions";
import {sessionSchema} from "@/lib/schemas/session";
import {useSessions} from "@/store/sessions";

export default function OverlapWarning({id}) {
    const values = useWatch();
    const {data: nearby = []} = useSessions(overlapDays({start: values.day}));
    const {data: session} = sessionSchema.safeParse(values);
    const overlap = session && findOverlap({...session, id}, nearby);

    return overlap ? (
        <Notice testID="overlap" role="alert" text={`${overlapText(overlap)} You can still save it.`} />
    ) : null;
}
