import {StyleSheet, View} from "react-native";
import AppText from "../AppText";
import {colours, space} from "../theme";
import Wrap from "../Wrap";

export default function RadioGroup({label, children}) {
    return (
        <View style={styles.group}>
            <AppText variant="detail" style={styles.label}>
                {label}
            </AppText>
            <Wrap role="radiogroup" aria-label={label}>
                {children}
            </Wrap>
        </View>
    );
}

const styles = StyleSheet.create({
    group: {gap: space.tiny},
    label: {color: colours.text},
});
