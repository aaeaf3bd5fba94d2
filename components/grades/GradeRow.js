import Row from "@/components/lists/Row";
import {colours} from "@/components/theme";
import {gradeBand, subjectMark} from "@/lib/grades/averages";
import {averageDisplay, markDisplay, nearMissNote} from "@/lib/grades/display";
import {subjectBand} from "@/lib/grades/targets";
import {useSettings} from "@/store/state";
import Figure from "./Figure";

/**
 * A row for an `average`, which follows the GPA display, or for a `mark`, which stays on the student's scale. The mark of
 * a `subject` has that subject's band.
 */
export default function GradeRow({average, mark, subject, detail, ...props}) {
    const settings = useSettings();
    const {maxMark} = settings;
    const isAverage = average !== undefined;
    const value = subject ? subjectMark(subject, maxMark) : isAverage ? average : mark;
    const display = isAverage ? averageDisplay(average, settings) : markDisplay(value);
    const band = subject ? subjectBand(subject, maxMark) : gradeBand(value, maxMark);

    return (
        <Row
            detail={[detail, nearMissNote(value, maxMark)].filter(Boolean).join(" · ")}
            figure={<Figure {...display} strong={props.strong} />}
            band={value === null ? undefined : colours.bands[band]}
            {...props}
        />
    );
}
