import {minBy} from "es-toolkit/array";
import {clamp, range} from "es-toolkit/math";
import {Fragment, useState} from "react";
import {StyleSheet, View} from "react-native";
import Svg, {G} from "react-native-svg";
import Pager from "@/components/inputs/Pager";
import AppText from "@/components/ui/AppText";
import {columnScale, linearScale, markTicks} from "@/lib/charts/layout";
import ChartText from "./ChartText";
import ColumnLabels from "./ColumnLabels";
import {LINE_STYLES as STYLES} from "./lineStyles";
import {Curve, LineSegment, Point} from "./marks";
import {useChartWidth} from "./useChartWidth";

const MARGIN = 18;
const AXIS_WIDTH = 28;
// Room outside the first and last columns, for their labels and for the predicted figure.
const EDGE = 58;
const CROWDED = 14;

/**
 * A solid line through the `columns` ({label, sublabel, value, caption, unfinished}) that have a value. The axis also
 * takes in `alsoShown`. `renderBehind` and `renderInFront` get the scales, and draw under and over the line.
 */
export default function LineChart({
    name,
    columns,
    maxMark,
    height = 190,
    alsoShown = [],
    leastLastStep,
    renderBehind,
    renderInFront,
}) {
    const [width, onLayout] = useChartWidth();
    const [picked, setPicked] = useState(null);
    const last = columns.length - 1;
    const selected = picked !== null && picked <= last ? picked : null;

    const points = columns.map(({value}, column) => ({_x: column, _y: value})).filter(({_y}) => _y !== null);
    const ticks = markTicks([...points.map(({_y}) => _y), ...alsoShown], maxMark);
    const x = columnScale(columns.length, [EDGE, width - EDGE], leastLastStep);
    const y = linearScale([ticks[0], ticks.at(-1)], [height - MARGIN, MARGIN]);
    // Whatever is drawn in front has the right edge to itself.
    const gridEnd = renderInFront ? x(last) : width;
    const dotSize = columns.length > CROWDED ? 2.5 : 4.5;

    function handleTap({nativeEvent}) {
        setPicked(minBy(range(columns.length), (column) => Math.abs(x(column) - nativeEvent.locationX)));
    }

    function handleStep(step) {
        setPicked(selected === null ? (step > 0 ? 0 : last) : clamp(selected + step, 0, last));
    }

    return (
        <View testID="line-chart" onLayout={onLayout}>
            <View
                accessible
                role="img"
                aria-label={`${name}. ${columns.map(({caption}) => caption).join(". ")}.`}
                onStartShouldSetResponder={() => true}
                onResponderRelease={handleTap}
            >
                <View aria-hidden style={styles.drawing}>
                    <Svg width={width} height={height}>
                        <G testID="ticks">
                            {ticks.map((tick) => (
                                <Fragment key={tick}>
                                    <LineSegment
                                        x1={AXIS_WIDTH}
                                        x2={gridEnd}
                                        y1={y(tick)}
                                        y2={y(tick)}
                                        style={STYLES.grid}
                                    />
                                    <ChartText x={AXIS_WIDTH - 5} y={y(tick)} textAnchor="end">
                                        {String(tick)}
                                    </ChartText>
                                </Fragment>
                            ))}
                        </G>
                        {selected === null ? null : (
                            <LineSegment
                                x1={x(selected)}
                                x2={x(selected)}
                                y1={MARGIN}
                                y2={height}
                                style={STYLES.cursor}
                            />
                        )}
                        {renderBehind?.({x, y})}
                        <G testID="solid-line">
                            <Curve data={points} scale={{x, y}} interpolation="linear" style={STYLES.line} />
                        </G>
                        <G testID="points">
                            {points.map(({_x, _y}) => (
                                <Point
                                    key={_x}
                                    x={x(_x)}
                                    y={y(_y)}
                                    size={dotSize}
                                    style={columns[_x].unfinished ? STYLES.unfinished : STYLES.dot}
                                />
                            ))}
                        </G>
                        {renderInFront?.({x, y})}
                    </Svg>
                </View>
            </View>
            <ColumnLabels columns={columns} x={x} edge={EDGE} />
            <Pager unit="point" onStep={handleStep}>
                <AppText testID="caption" variant="detail" style={styles.caption}>
                    {selected === null ? "Tap a point to read it" : columns[selected].caption}
                </AppText>
            </Pager>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: {pointerEvents: "none"},
    caption: {textAlign: "center"},
});
