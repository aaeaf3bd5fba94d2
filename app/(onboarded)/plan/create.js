import {ScrollView} from "react-native";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import {useNow} from "@/components/hooks/useNow";
import PlanForm from "@/components/plan/PlanForm";
import ReadFailure from "@/components/ui/ReadFailure";
import {currentPlace} from "@/lib/gradebook/lookup";
import {usePlanning} from "@/store/sessions";
import {useBook} from "@/store/state";

export default function PlanGenerator() {
    const book = useBook();
    const now = useNow();
    const {data: planning, failed} = usePlanning(now);
    const subjects = currentPlace(book)?.semester.subjects ?? [];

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
    return planning ? <PlanForm subjects={subjects} now={now} {...planning} /> : null;
}
