import {useLocalSearchParams} from "expo-router";
import {useState} from "react";
import AssessmentForm from "@/components/assessment/AssessmentForm";
import Missing from "@/components/ui/Missing";
import {today} from "@/lib/common/dates";
import {suggestPending} from "@/lib/gradebook/defaults";
import {findSubject} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function CreateAssessment() {
    const {subjectId, orPending} = useLocalSearchParams();
    const subject = findSubject(useYears(), subjectId)?.subject;
    const [choice] = useState(() => subject && suggestPending(subject, today(), orPending));
    return subject && choice ? <AssessmentForm subject={subject} {...choice} /> : <Missing what="subject" />;
}
