import {useLocalSearchParams} from "expo-router";
import TryMark from "@/components/prediction/TryMark";
import EmptyState from "@/components/ui/EmptyState";
import KeyboardScroll from "@/components/ui/KeyboardScroll";
import Missing from "@/components/ui/Missing";
import {today} from "@/lib/common/dates";
import {findSubject} from "@/lib/gradebook/lookup";
import {marksToTry} from "@/lib/prediction/whatIf";
import {useBook} from "@/store/state";

export default function TryAMark() {
    const place = findSubject(useBook().years, useLocalSearchParams().id);
    if (!place) {
        return <Missing what="subject" />;
    }
    const choices = marksToTry(place.subject, today());

    return (
        <KeyboardScroll>
            {choices.length > 0 ? (
                <TryMark {...place} choices={choices} />
            ) : (
                <EmptyState
                    icon="checkmark-done"
                    title="No mark is left to try"
                    text="This subject has no pending assessment, and no room for another."
                />
            )}
        </KeyboardScroll>
    );
}
