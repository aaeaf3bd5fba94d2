import {dayOf, formatWeekday} from "../../lib/dates";
import {goTo} from "../navigation";
import ReadFailure from "../ReadFailure";
import Section from "../Section";
import SessionRow from "./SessionRow";

export default function NextSession({query: {data: session, failed}}) {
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
