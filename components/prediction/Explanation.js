import {upperFirst} from "es-toolkit/string";
import {StyleSheet, View} from "react-native";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatFigure} from "@/lib/common/numbers";
import * as wording from "@/lib/prediction/explanation";
import {placeName} from "@/lib/prediction/wording";
import {useSettings} from "@/store/state";

function tableRow(key, [name, average, line], variant = "body") {
    return (
        <View key={key} accessible style={styles.row}>
            <AppText variant="detail" style={styles.name}>
                {name}
            </AppText>
            <AppText variant={variant} style={styles.number}>
                {average}
            </AppText>
            <AppText variant={variant} style={styles.number}>
                {line}
            </AppText>
        </View>
    );
}

export default function Explanation({forecast}) {
    const settings = useSettings();
    const lastTime = wording.lastTimeText(forecast, settings);

    function pointRow({index, average}) {
        const name = upperFirst(placeName(forecast, index));
        const cells = [name, formatFigure(average), formatFigure(forecast.lineAt(index))];
        return tableRow(index, cells, average === null ? "strong" : "body");
    }

    return (
        <View testID="explanation" style={styles.steps}>
            {forecast.outlook ? (
                <>
                    <AppText variant="strong">Where this semester is heading</AppText>
                    <AppText>{wording.outlookExplanation(forecast)}</AppText>
                </>
            ) : null}
            <AppText variant="strong">A line through your averages</AppText>
            <AppText>{wording.lineExplanation(forecast, settings)}</AppText>
            <View>
                {tableRow("heading", ["Semester", "Average", "Line"], "detail")}
                {[...forecast.points, {index: forecast.index, average: null}].map(pointRow)}
            </View>
            <AppText variant="strong">One semester further</AppText>
            <AppText>{wording.nextStepExplanation(forecast, settings)}</AppText>
            <AppText variant="strong">The likely range</AppText>
            <AppText>{wording.rangeExplanation(forecast, settings)}</AppText>
            {lastTime ? (
                <>
                    <AppText variant="strong">How it did last time</AppText>
                    <AppText>{lastTime}</AppText>
                </>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: {gap: space.small},
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        columnGap: space.small,
        paddingVertical: space.tiny,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colours.hairline,
    },
    name: {flexGrow: 1, flexShrink: 1, flexBasis: "45%"},
    number: {minWidth: 60, textAlign: "right"},
});
