import {useLocalSearchParams} from "expo-router";
import NeedsSubjects from "../../components/grades/NeedsSubjects";
import SessionForm from "../../components/plan/SessionForm";
import {dayOrToday} from "../../lib/dates";
import {hasSubjects} from "../../lib/gradebook/lookup";
import {findStoredOverlap, saveSession} from "../../store/sessions";
import {useBook} from "../../store/useScreenState";

export default function CreateSession() {
    const book = useBook();
    const day = dayOrToday(useLocalSearchParams().day);
    return hasSubjects(book.years) ? (
        <SessionForm book={book} day={day} findOverlap={findStoredOverlap} onSave={saveSession} />
    ) : (
        <NeedsSubjects text="Each study session belongs to a subject." />
    );
}
