import {useState} from "react";
import {today} from "@/lib/common/dates";
import {suggestPending} from "@/lib/gradebook/defaults";
import AssessmentForm from "./AssessmentForm";

/** With `orPending`, the mark can go to a pending assessment even if none is overdue. */
export default function NewAssessment({subject, orPending}) {
    const [choice] = useState(() => suggestPending(subject, today(), orPending));
    return <AssessmentForm subject={subject} {...choice} />;
}
