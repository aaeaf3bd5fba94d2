import {memo, useDeferredValue, useMemo} from "react";
import LineChart from "@/components/charts/LineChart";
import {formatDate, formatShortDate} from "@/lib/common/dates";
import {formatFigure} from "@/lib/common/numbers";
import {assessmentsByDate} from "@/lib/grades/averages";

const Chart = memo(function Chart({subject, maxMark}) {
    const columns = assessmentsByDate(subject)
        .filter(({mark}) => mark !== null)
        .map(({name, mark, date}) => ({
            label: formatShortDate(date),
            value: mark,
            caption: `${name}, ${formatDate(date)}: ${formatFigure(mark)}`,
        }));
    return columns.length > 0 ? <LineChart name="Your marks by date" columns={columns} maxMark={maxMark} /> : null;
});

/** Drawn a moment after the list and the average above it, so that those answer first. */
export default function SubjectChart({subject, maxMark}) {
    const shown = useDeferredValue(
        useMemo(() => ({subject, maxMark}), [subject, maxMark]),
        null,
    );
    return shown && <Chart {...shown} />;
}
