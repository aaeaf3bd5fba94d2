import {useNow} from "@/components/hooks/useNow";
import Button from "@/components/inputs/Button";
import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import Notice from "@/components/ui/Notice";
import {formatDate} from "@/lib/common/dates";
import {currentPlace, hasSubjects, semesterTitle} from "@/lib/gradebook/lookup";
import {nextSemesterOffer} from "@/lib/schoolYear/movingOn";
import {startNextSemester} from "@/store/gradebook";
import {useBook} from "@/store/state";

/** Once the current semester has ended, offers the next. */
export default function MovingOn() {
    const book = useBook();
    const offer = nextSemesterOffer(book, useNow());
    if (!offer) {
        return null;
    }
    const {year, semester} = currentPlace(book);
    const name = offer.year.id === year.id ? offer.semester.name : semesterTitle(offer);

    async function handleStart() {
        if (await tryWrite(() => startNextSemester({fromId: semester.id}))) {
            showToast(`${name} has started. Your earlier marks are under Grades.`);
        }
    }

    return (
        <Notice
            text={`${semester.name} ended on ${formatDate(semester.endDate)}.${hasSubjects(book.years) ? " The next one starts with the same subjects." : ""}`}
        >
            <Button label={`Start ${name}`} onPress={handleStart} />
        </Notice>
    );
}
