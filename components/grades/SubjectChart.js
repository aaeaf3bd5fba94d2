import {memo} from "react";
import LineChart from "@/components/charts/LineChart";
import {formatDate, formatShortDate} from "@/lib/common/dates";
import {formatFigure} from "@/lib/common/numbers";
import {assessmentsByDate} from "@/lib/grades/averages";
import {scoreOf} from "@/lib/grades/parts";
import {useSettings} from "@/store/state";

const HEIGHT = 120;

export default memo(function SubjectChart({subject}) {
    const {maxMark} = useSettings();
    const columns = assessmentsByDate(subject)
        .filter(({mark, counts}) => mark !== null && counts > 0)
        .map((assessment) => {
            const {name, date} = assessment;
            const value = scoreOf(assessment, maxMark);
            return {
                label: formatShortDate(date),
                value,
                caption: `${name}, ${formatDate(date)}: ${formatFigure(value)}`,
            };
        });
    return columns.length > 0 ? (
        <LineChart name="Your marks by date" columns={columns} maxMark={maxMark} height={HEIGHT} />
    ) : null;
});
