import {useLocalSearchParams} from "expo-router";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import AssessmentForm from "@/components/grades/AssessmentForm";
import Missing from "@/components/ui/Missing";
import {findAssessment} from "@/lib/gradebook/lookup";
import {saveAssessment} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function EditAssessment() {
    const {years, settings} = useBook();
    const {id, focus} = useLocalSearchParams();
    const place = findAssessment(years, id);
    return place ? (
        <AssessmentForm
            {...place}
            maxMark={settings.maxMark}
            markFirst={focus === "mark"}
            onSave={saveAssessment}
            onDelete={() => confirmDelete("assessments", place.assessment)}
        />
    ) : (
        <Missing what="assessment" />
    );
}
