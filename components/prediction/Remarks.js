import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {clampText, progressText, summaryText} from "@/lib/prediction/wording";
import {useSettings} from "@/store/hooks";

export default function Remarks({forecast}) {
    const settings = useSettings();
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
