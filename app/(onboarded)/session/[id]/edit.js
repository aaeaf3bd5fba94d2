import {useLocalSearchParams} from "expo-router";
import SessionForm from "@/components/plan/SessionForm";
import StoredRecord from "@/components/ui/StoredRecord";
import {useSession} from "@/store/sessions";

export default function EditSession() {
    return (
        <StoredRecord what="session" {...useSession(useLocalSearchParams().id)}>
            {(session) => <SessionForm session={session} />}
        </StoredRecord>
    );
}
