import {memo} from "react";
import {StyleSheet, View} from "react-native";
import Svg from "react-native-svg";
import {LINE_STYLES} from "@/components/charts/lineStyles";
import {LineSegment, Point} from "@/components/charts/marks";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";
import {PREDICTION_STYLES as STYLES} from "./predictionStyles";

const ACROSS = {x1: 0, x2: 16, y1: 8, y2: 8};

const KEYS = {
    Average: <Point x={8} y={8} size={4.5} style={LINE_STYLES.dot} />,
    "So far": <Point x={8} y={8} size={4.5} style={LINE_STYLES.unfinished} />,
    Trend: <LineSegment {...ACROSS} style={STYLES.trend} />,
    Predicted: <Point x={8} y={8} size={6} style={STYLES.predicted} />,
    Likely: <LineSegment {...ACROSS} style={STYLES.range} />,
};

export default memo(function PredictionLegend({inProgress}) {
    return (
        <Wrap aria-hidden style={styles.legend}>
            {Object.entries(KEYS)
                .filter(([name]) => inProgress || name !== "So far")
                .map(([name, mark]) => (
                    <View key={name} style={styles.key}>
                        <Svg width={16} height={16}>
                            {mark}
                        </Svg>
                        <AppText variant="axis">{name}</AppText>
                    </View>
                ))}
        </Wrap>
    );
});

const styles = StyleSheet.create({
    legend: {justifyContent: "center"},
    key: {flexDirection: "row", alignItems: "center", gap: space.tiny},
});
