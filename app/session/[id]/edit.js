import {useLocalSearchParams} from "expo-router";
import SessionForm from "../../../components/plan/SessionForm";
import StoredRecord from "../../../components/StoredRecord";
import {findStoredOverlap, saveSession, useSession} from "../../../store/sessions";
import {useBook} from "../../../store/useScreenState";

export default function EditSession() {
    const book = useBook();
    return (
        <StoredRecord what="session" query={useSession(useLocalSearchParams().id)}>
            {(session) => (
                <SessionForm book={book} session={session} findOverlap={findStoredOverlap} onSave={saveSession} />
            )}
        </StoredRecord>
    );
}
