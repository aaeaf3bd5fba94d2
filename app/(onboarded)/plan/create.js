import {ScrollView} from "react-native";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import {useNow} from "@/components/hooks/useNow";
import {showToast} from "@/components/overlays/overlays";
import PlanForm from "@/components/plan/PlanForm";
import ReadFailure from "@/components/ui/ReadFailure";
import {formatWeekday, toDay} from "@/lib/common/dates";
import {countOf} from "@/lib/common/text";
import {findSemester} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/hooks";
import {applyPlan, useSessions} from "@/store/sessions";

async function handleApply(inputs) {
    const sessions = await applyPlan(inputs);
    showToast(`Added ${countOf(sessions.length, "session")}, from ${formatWeekday(sessions[0].start)}.`);
}

export default function PlanGenerator() {
    const {years, settings} = useBook();
    const now = useNow();
    const {data: stored, failed} = useSessions({from: toDay(now)});
    const subjects = findSemester(years, settings.currentSemesterId)?.semester.subjects ?? [];

    if (subjects.length === 0) {
        return (
            <ScrollView>
                <NeedsSubjects text="A plan shares your time among the subjects of your current semester." />
            </ScrollView>
        );
    }
    if (failed) {
        return <ReadFailure what="schedule" />;
    }
    return <PlanForm subjects={subjects} settings={settings} stored={stored} now={now} onApply={handleApply} />;
}
