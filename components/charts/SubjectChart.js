import {memo} from "react";
import {formatDate, formatShortDate} from "../../lib/dates";
import {assessmentsByDate} from "../../lib/grades";
import {formatFigure} from "../../lib/numbers";
import LineChart from "./LineChart";

export default memo(function SubjectChart({subject, maxMark}) {
    const columns = assessmentsByDate(subject)
        .filter(({mark}) => mark !== null)
        .map(({name, mark, date}) => ({
            label: formatShortDate(date),
            value: mark,
            caption: `${name}, ${formatDate(date)}: ${formatFigure(mark)}`,
        }));
    return <LineChart name="Your marks by date" columns={columns} maxMark={maxMark} />;
});
