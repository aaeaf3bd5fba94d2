import {useLocalSearchParams} from "expo-router";
import {confirmDelete} from "../../../components/confirmDelete";
import AssessmentForm from "../../../components/grades/AssessmentForm";
import Missing from "../../../components/Missing";
import {findAssessment} from "../../../lib/gradebook/lookup";
import {deletion, saveAssessment} from "../../../store/gradebook";
import {useBook} from "../../../store/useScreenState";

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
            onDelete={() => confirmDelete(deletion, "assessments", place.assessment)}
        />
    ) : (
        <Missing what="assessment" />
    );
}
