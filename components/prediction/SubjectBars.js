import {memo} from "react";
import {StyleSheet, View} from "react-native";
import Svg from "react-native-svg";
import {CHART_STYLES} from "@/components/charts/chartStyles";
import {Bar} from "@/components/charts/marks";
import {useChartWidth} from "@/components/charts/useChartWidth";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {linearScale} from "@/lib/charts/layout";
import {formatFigure} from "@/lib/common/numbers";

const THICKNESS = 14;
const SHAPE = {horizontal: true, alignment: "middle", barWidth: THICKNESS, x0: 0, y: THICKNESS / 2, y0: THICKNESS / 2};

/** The bars lie on their side, which leaves room for 25 long names on a narrow phone. */
export default memo(function SubjectBars({ranking, maxMark}) {
    const [width, onLayout] = useChartWidth();
    const x = linearScale([0, maxMark], [0, width]);

    return (
        <View testID="bar-chart" style={styles.chart} onLayout={onLayout}>
            {ranking.map(({subject, mark}) => (
                <View key={subject.id} accessible role="img" aria-label={`${subject.name}: ${formatFigure(mark)}`}>
                    <View style={styles.labels}>
                        <AppText style={styles.name}>{subject.name}</AppText>
                        <AppText>{formatFigure(mark)}</AppText>
                    </View>
                    <View style={styles.track}>
                        <Svg width={width} height={THICKNESS}>
                            <Bar {...SHAPE} x={x(mark)} style={CHART_STYLES.bar} />
                        </Svg>
                    </View>
                </View>
            ))}
            <View aria-hidden style={styles.labels}>
                {[0, maxMark / 2, maxMark].map((tick) => (
                    <AppText key={tick} variant="axis">
                        {tick}
                    </AppText>
                ))}
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    chart: {paddingTop: space.small, gap: space.small},
    labels: {flexDirection: "row", justifyContent: "space-between", alignItems: "flex-end", gap: space.small},
    name: {flex: 1},
    track: {marginTop: space.tiny, backgroundColor: colours.grid},
});
