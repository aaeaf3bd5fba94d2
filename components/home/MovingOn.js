import {useNow} from "@/components/hooks/useNow";
import Button from "@/components/inputs/Button";
import {attempt} from "@/components/overlays/attempt";
import {showToast} from "@/components/overlays/overlays";
import Notice from "@/components/ui/Notice";
import {nextSemesterOffer} from "@/lib/calendar/movingOn";
import {formatDate} from "@/lib/common/dates";
import {currentPlace, hasSubjects, semesterTitle} from "@/lib/gradebook/lookup";
import {startNextSemester} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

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
        if (await attempt(() => startNextSemester({fromId: semester.id}))) {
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
