import {useLocalSearchParams} from "expo-router";
import AssessmentForm from "@/components/assessment/AssessmentForm";
import Missing from "@/components/ui/Missing";
import {findAssessment} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function EditAssessment() {
    const place = findAssessment(useYears(), useLocalSearchParams().id);
    return place ? <AssessmentForm {...place} /> : <Missing what="assessment" />;
}
