import {averageDisplay, markDisplay, nearMissNote} from "../../lib/display";
import {gradeBand} from "../../lib/grades";
import {colours} from "../theme";
import Figure from "./Figure";
import Row from "./Row";

/** A row for an `average`, which follows the GPA display, or for a `mark`, which stays on the student's scale. */
export default function GradeRow({average, mark, settings, detail, ...props}) {
    const isAverage = average !== undefined;
    const value = isAverage ? average : mark;
    const display = isAverage ? averageDisplay(average, settings) : markDisplay(mark);
    return (
        <Row
            detail={[detail, nearMissNote(value, settings.maxMark)].filter(Boolean).join(" · ")}
            figure={<Figure {...display} strong={props.strong} />}
            band={value === null ? undefined : colours.bands[gradeBand(value, settings.maxMark)]}
            {...props}
        />
    );
}
