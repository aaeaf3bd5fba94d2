import {StyleSheet} from "react-native";
import {colours} from "@/components/theme";
import AppText from "@/components/ui/AppText";

/** The smaller line under a control's label. */
export default function SecondLine({text}) {
    return text ? (
        <AppText variant="detail" style={styles.line}>
            {text}
        </AppText>
    ) : null;
}

const styles = StyleSheet.create({
    line: {color: colours.text, textAlign: "center"},
});
