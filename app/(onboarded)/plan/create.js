import {ScrollView} from "react-native";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import PlanForm from "@/components/plan/PlanForm";
import {currentPlace} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function PlanGenerator() {
    const place = currentPlace(useBook());
    return place?.semester.subjects.length > 0 ? (
        <PlanForm place={place} />
    ) : (
        <ScrollView>
            <NeedsSubjects text="A plan shares your time among the subjects of your current semester." />
        </ScrollView>
    );
}
