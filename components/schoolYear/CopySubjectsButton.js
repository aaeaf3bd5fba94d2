import {useRef} from "react";
import Button from "@/components/inputs/Button";
import {attempt} from "@/components/overlays/attempt";
import {showToast} from "@/components/overlays/overlays";
import {countOf, listOf} from "@/lib/common/text";
import {subjectsToCopy} from "@/lib/gradebook/edits";
import {copySource, semesterTitle} from "@/lib/gradebook/lookup";

const MOST_NAMED = 4;

function report({source, fresh, skipped}) {
    const names =
        skipped.length > MOST_NAMED ? countOf(skipped.length, "subject") : listOf(skipped.map(({name}) => name));
    return `Copied ${countOf(fresh.length, "subject")} from ${semesterTitle(source)}.${names && ` Skipped ${names}: already here.`}`;
}

export default function CopySubjectsButton({years, semesterId, onCopy}) {
    const busy = useRef(false);

    async function handlePress() {
        if (!busy.current) {
            busy.current = true;
            if (await attempt(() => onCopy({semesterId}))) {
                showToast(report(subjectsToCopy(years, semesterId)));
            }
            busy.current = false;
        }
    }

    return copySource(years, semesterId) ? (
        <Button secondary label="Copy the previous subjects" onPress={handlePress} />
    ) : null;
}
