import {useLocalSearchParams} from "expo-router";
import AssessmentForm from "@/components/grades/AssessmentForm";
import Missing from "@/components/ui/Missing";
import {findSubject} from "@/lib/gradebook/lookup";
import {saveAssessment} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function CreateAssessment() {
    const {years, settings} = useBook();
    const place = findSubject(years, useLocalSearchParams().subjectId);
    return place ? (
        <AssessmentForm {...place} maxMark={settings.maxMark} onSave={saveAssessment} />
    ) : (
        <Missing what="subject" />
    );
}
