import {minBy} from "es-toolkit/array";
import {clamp, range} from "es-toolkit/math";
import {Fragment, useState} from "react";
import {StyleSheet, View} from "react-native";
import Svg, {G} from "react-native-svg";
import Pager from "@/components/inputs/Pager";
import AppText from "@/components/ui/AppText";
import {fitLabels} from "@/lib/charts/labels";
import {columnScale, linearScale, markTicks} from "@/lib/charts/layout";
import AxisLabels, {LABEL_LINE} from "./AxisLabels";
import {CHART_STYLES as STYLES} from "./chartStyles";
import ChartText from "./ChartText";
import {Curve, LineSegment, Point} from "./marks";
import {useChartWidth} from "./useChartWidth";

const MARGIN = 20;
const AXIS_WIDTH = 28;
// Room outside the first and last columns, for labels and for the predicted figure.
const EDGE = 60;
const DOTS = {large: 14, small: 40};

/**
 * A solid line over `count` even columns, through those `stops` ({at, value, caption, look}) that have a value. A stop
 * with the `look` "apart" stays off the line. `labels` ({at, texts}) go under it, and its axis also takes in `alsoShown`.
 * `renderBehind` and `renderInFront` get the scales, and draw under and over the line.
 */
export default function LineChart({testID = "line-chart", description, count, stops, labels, maxMark, ...rest}) {
    const {height = 180, alsoShown = [], leastLastStep, renderBehind, renderInFront} = rest;
    const [width, onLayout] = useChartWidth();
    const [picked, setPicked] = useState(null);
    const last = stops.length - 1;
    const selected = stops[picked];

    const points = stops.filter(({value}) => value !== null);
    const line = points.filter(({look}) => look !== "apart").map(({at, value}) => ({_x: at, _y: value}));
    const ticks = markTicks([...points.map(({value}) => value), ...alsoShown], maxMark);
    const x = columnScale(count, [EDGE, width - EDGE], leastLastStep);
    const y = linearScale([ticks[0], ticks.at(-1)], [height - MARGIN, MARGIN]);
    const shownLabels = fitLabels(labels, x);
    const labelHeight = LABEL_LINE * Math.max(...shownLabels.map(({lines}) => lines.length));
    // Whatever is drawn in front has the right edge to itself.
    const gridEnd = renderInFront ? x(count - 1) : width;
    // Among many, only the picked point is marked.
    const dots = points.length > DOTS.small ? points.filter((point) => point === selected) : points;

    function handleTap({nativeEvent}) {
        setPicked(minBy(range(stops.length), (index) => Math.abs(x(stops[index].at) - nativeEvent.locationX)));
    }

    function handleStep(step) {
        setPicked(selected ? clamp(picked + step, 0, last) : step > 0 ? 0 : last);
    }

    return (
        <View testID={testID} onLayout={onLayout}>
            <View
                accessible
                role="img"
                aria-label={description}
                onStartShouldSetResponder={() => true}
                onResponderRelease={handleTap}
            >
                <View aria-hidden style={styles.drawing}>
                    <Svg width={width} height={height + labelHeight}>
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
                        {renderBehind?.({x, y})}
                        {selected ? (
                            <LineSegment
                                x1={x(selected.at)}
                                x2={x(selected.at)}
                                y1={MARGIN}
                                y2={height}
                                style={STYLES.cursor}
                            />
                        ) : null}
                        <G testID="solid-line">
                            <Curve data={line} scale={{x, y}} interpolation="linear" style={STYLES.line} />
                        </G>
                        <G testID="points">
                            {dots.map(({at, value, look = "dot"}) => (
                                <Point
                                    key={at}
                                    x={x(at)}
                                    y={y(value)}
                                    size={dots.length > DOTS.large && look === "dot" ? 2.5 : 4.5}
                                    style={STYLES[look]}
                                />
                            ))}
                        </G>
                        {renderInFront?.({x, y})}
                        <AxisLabels labels={shownLabels} x={x} top={height} />
                    </Svg>
                </View>
            </View>
            <Pager unit="point" onStep={handleStep}>
                <AppText testID="caption" variant="detail" style={styles.caption}>
                    {selected?.caption ?? "Tap a point to read it"}
                </AppText>
            </Pager>
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: {pointerEvents: "none"},
    caption: {textAlign: "center"},
});
