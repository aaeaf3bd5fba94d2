import {StyleSheet, View} from "react-native";
import {clampText, progressText, summaryText} from "../../lib/prediction/wording";
import AppText from "../AppText";
import {space} from "../theme";

export default function Remarks({forecast, settings}) {
    return (
        <View testID="remarks" style={styles.remarks}>
            <AppText>{summaryText(forecast, settings)}</AppText>
            {[clampText(forecast), progressText(forecast)].filter(Boolean).map((text, line) => (
                <AppText key={line} variant="detail">
                    {text}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    remarks: {gap: space.tiny},
});
