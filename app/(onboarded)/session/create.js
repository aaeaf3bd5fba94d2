import {useLocalSearchParams} from "expo-router";
import NeedsSubjects from "@/components/grades/NeedsSubjects";
import SessionForm from "@/components/plan/SessionForm";
import {dayOrToday} from "@/lib/common/dates";
import {hasSubjects} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/hooks";
import {saveSession} from "@/store/sessions";

export default function CreateSession() {
    const book = useBook();
    const day = dayOrToday(useLocalSearchParams().day);
    return hasSubjects(book.years) ? (
        <SessionForm book={book} day={day} onSave={saveSession} />
    ) : (
        <NeedsSubjects text="Each study session belongs to a subject." />
    );
}
