import {G} from "react-native-svg";
import ChartText from "./ChartText";

export const LABEL_LINE = 13;

/** The `labels` under a chart that have room, from `fitLabels`. */
export default function AxisLabels({labels, x, top}) {
    return (
        <G testID="axis-labels">
            {labels.map(({at, lines}) =>
                lines.map((line, row) => (
                    <ChartText key={`${at} ${row}`} x={x(at)} y={top + (row + 0.5) * LABEL_LINE} textAnchor="middle">
                        {line}
                    </ChartText>
                )),
            )}
        </G>
    );
}
