import {useLocalSearchParams} from "expo-router";
import {useState} from "react";
import AssessmentForm from "@/components/assessment/AssessmentForm";
import WhichAssessment from "@/components/assessment/WhichAssessment";
import Missing from "@/components/ui/Missing";
import {hasRoomForMore} from "@/lib/gradebook/defaults";
import {findSubject} from "@/lib/gradebook/lookup";
import {assessmentsByDate} from "@/lib/grades/averages";
import {isPending} from "@/lib/grades/parts";
import {useBook} from "@/store/state";

/** With `orPending`, the mark can also go to a pending assessment, and starts there if a new one would not fit. */
export default function CreateAssessment() {
    const {subjectId, orPending} = useLocalSearchParams();
    const subject = findSubject(useBook().years, subjectId)?.subject;
    const [pending] = useState(() => (subject && orPending ? assessmentsByDate(subject).filter(isPending) : []));
    const [{id, typedMark}, setChosen] = useState(() => ({
        id: pending.length > 0 && !hasRoomForMore(subject) ? pending[0].id : null,
    }));
    if (!subject) {
        return <Missing what="subject" />;
    }

    return (
        <AssessmentForm
            key={id}
            subject={subject}
            assessment={pending.find((one) => one.id === id)}
            typedMark={typedMark}
        >
            {pending.length > 0 ? (
                <WhichAssessment
                    pending={pending}
                    value={id}
                    onChange={(picked, mark) => setChosen({id: picked, typedMark: mark})}
                />
            ) : null}
        </AssessmentForm>
    );
}
