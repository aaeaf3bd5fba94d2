import {StyleSheet, View} from "react-native";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";

export default function RadioGroup({label, error, children}) {
    return (
        <View style={styles.group}>
            <AppText variant="detail" style={styles.label}>
                {label}
            </AppText>
            <Wrap role="radiogroup" aria-label={label}>
                {children}
            </Wrap>
            {error ? (
                <AppText role="alert" variant="error">
                    {error}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    group: {gap: space.tiny},
    label: {color: colours.text},
});
