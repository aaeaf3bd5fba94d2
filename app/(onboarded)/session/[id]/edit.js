import {useLocalSearchParams} from "expo-router";
import SessionForm from "@/components/plan/SessionForm";
import StoredRecord from "@/components/ui/StoredRecord";
import {useBook} from "@/store/hooks";
import {saveSession, useSession} from "@/store/sessions";

export default function EditSession() {
    const book = useBook();
    return (
        <StoredRecord what="session" query={useSession(useLocalSearchParams().id)}>
            {(session) => <SessionForm book={book} session={session} onSave={saveSession} />}
        </StoredRecord>
    );
}
