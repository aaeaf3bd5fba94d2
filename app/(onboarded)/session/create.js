import NeedsSubjects from "@/components/grades/NeedsSubjects";
import SessionForm from "@/components/plan/SessionForm";
import {hasSubjects} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function CreateSession() {
    return hasSubjects(useYears()) ? (
        <SessionForm />
    ) : (
        <NeedsSubjects text="Each study session belongs to a subject." />
    );
}
