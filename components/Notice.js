import {StyleSheet, View} from "react-native";
import AppText from "./AppText";
import {colours, radius, space} from "./theme";

export default function Notice({text, children, ...props}) {
    return (
        <View style={styles.notice} {...props}>
            <AppText variant="detail" style={styles.text}>
                {text}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {padding: space.medium, gap: space.small, borderRadius: radius, backgroundColor: colours.notice},
    text: {color: colours.text},
});
