import {useState} from "react";
import {StyleSheet, View} from "react-native";
import {colours} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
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
