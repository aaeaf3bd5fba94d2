import {ScrollView} from "react-native";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import PlanForm from "@/components/plan/PlanForm";
import {currentPlace} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function PlanGenerator() {
    const subjects = currentPlace(useBook())?.semester.subjects ?? [];
    return subjects.length > 0 ? (
        <PlanForm subjects={subjects} />
    ) : (
        <ScrollView>
            <NeedsSubjects text="A plan shares your time among the subjects of your current semester." />
        </ScrollView>
    );
}
