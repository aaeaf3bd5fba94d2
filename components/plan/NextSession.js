import {useNow} from "@/components/hooks/useNow";
import {goTo} from "@/components/navigation/go";
import ReadFailure from "@/components/ui/ReadFailure";
import Section from "@/components/ui/Section";
import {dayOf, formatWeekday} from "@/lib/common/dates";
import {useNextSession} from "@/store/sessions";
import SessionRow from "./SessionRow";

export default function NextSession() {
    const {data: session, failed} = useNextSession(useNow());
    if (failed) {
        return <ReadFailure what="schedule" />;
    }
    return session ? (
        <>
            <Section heading="Next study session" />
            <SessionRow
                session={session}
                dayText={formatWeekday(session.start)}
                onPress={goTo(`/plan?week=${dayOf(session.start)}`)}
            />
        </>
    ) : null;
}
