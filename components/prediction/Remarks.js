import {StyleSheet, View} from "react-native";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";

/** Short `lines` under the large figure. Empty ones are left out. */
export default function Remarks({lines}) {
    return (
        <View testID="remarks" style={styles.remarks}>
            {lines.filter(Boolean).map((line) => (
                <AppText key={line} variant="detail" style={styles.line}>
                    {line}.
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    remarks: {gap: space.tiny},
    line: {color: colours.text},
});
