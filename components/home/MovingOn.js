import {StyleSheet} from "react-native";
import {useNow} from "@/components/hooks/useNow";
import Button from "@/components/inputs/Button";
import LinkButton from "@/components/inputs/LinkButton";
import {goTo} from "@/components/navigation/go";
import {showToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";
import {space} from "@/components/theme";
import Notice from "@/components/ui/Notice";
import Wrap from "@/components/ui/Wrap";
import {formatDate, toDay} from "@/lib/common/dates";
import {currentPlace, hasSubjects, semesterNameBeside} from "@/lib/gradebook/lookup";
import {roomProblem} from "@/lib/gradebook/rules";
import {awaitedCard} from "@/lib/schoolYear/ending";
import {endingChoices} from "@/lib/schoolYear/movingOn";
import {startNextSemester} from "@/store/gradebook";
import {useBook} from "@/store/state";

/** Once the current semester has ended, offers the next. For a while after that, offers the report card. */
export default function MovingOn() {
    const book = useBook();
    const now = useNow();
    const choices = endingChoices(book, now);
    const current = currentPlace(book);
    const nameOf = (place) => semesterNameBeside(place, current);

    if (!choices) {
        const ended = awaitedCard(book, toDay(now));
        return ended ? (
            <LinkButton
                icon="chevron-forward"
                label={`Enter the report card for ${nameOf(ended)}`}
                onPress={goTo(`/report-card?semesterId=${ended.semester.id}`)}
            />
        ) : null;
    }
    const {next, isReturn, mayGoOn} = choices;
    const {semester} = current;

    async function handleNext() {
        if ((await tryWrite(() => startNextSemester({fromId: semester.id}))) && !isReturn) {
            const subjects = hasSubjects(book.years)
                ? " with the same subjects. Your earlier marks are under Grades"
                : "";
            showToast(`${nameOf(next)} has started${subjects}.`);
        }
    }

    return (
        <Notice
            text={`${semester.name} ended on ${formatDate(semester.endDate)}.${next ? "" : ` ${roomProblem("years", book.years)}`}`}
        >
            <Wrap>
                {next ? (
                    <Button
                        label={`${isReturn ? "Back to" : "Start"} ${nameOf(next)}`}
                        style={styles.button}
                        onPress={handleNext}
                    />
                ) : null}
                {mayGoOn ? (
                    <Button
                        secondary
                        label="It is still going"
                        style={styles.button}
                        onPress={goTo(`/semester/${semester.id}/edit?stillGoing=1`)}
                    />
                ) : null}
            </Wrap>
        </Notice>
    );
}

const styles = StyleSheet.create({
    button: {flexGrow: 1, flexShrink: 1, padding: space.small},
});
