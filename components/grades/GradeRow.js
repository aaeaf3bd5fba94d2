import Row from "@/components/lists/Row";
import {colours} from "@/components/theme";
import {gradeBand} from "@/lib/grades/averages";
import {averageDisplay, markDisplay, nearMissNote} from "@/lib/grades/display";
import {useSettings} from "@/store/hooks";
import Figure from "./Figure";

/** A row for an `average`, which follows the GPA display, or for a `mark`, which stays on the student's scale. */
export default function GradeRow({average, mark, detail, ...props}) {
    const settings = useSettings();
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
