import {useState} from "react";
import {StyleSheet, View} from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import {colours} from "../theme";
import Touchable from "./Touchable";

export default function Disclosure({label, children}) {
    const [open, setOpen] = useState(false);
    return (
        <View>
            <Touchable aria-expanded={open} style={styles.button} onPress={() => setOpen(!open)}>
                <AppText variant="strong" style={styles.label}>
                    {label}
                </AppText>
                <Icon name={open ? "chevron-up" : "chevron-down"} size={20} />
            </Touchable>
            {open ? children : null}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {flexDirection: "row", alignItems: "center"},
    label: {flex: 1, color: colours.accent},
});
