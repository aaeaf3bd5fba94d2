import {StyleSheet} from "react-native";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import SecondLine from "./SecondLine";
import Touchable from "./Touchable";

/** A radio or a toggle. Being on shows in its weight and border as well as its colour. */
export default function Chip({label, detail, checked, ...props}) {
    return (
        <Touchable
            aria-checked={checked}
            style={[styles.chip, detail && styles.twoLines, checked && styles.checked]}
            {...props}
        >
            <AppText variant={checked ? "strong" : "body"} style={styles.label}>
                {label}
            </AppText>
            <SecondLine text={detail} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: space.small,
        borderWidth: 1,
        borderColor: colours.outline,
        borderRadius: radius,
    },
    twoLines: {paddingVertical: space.tiny},
    checked: {borderWidth: 2, borderColor: colours.text, backgroundColor: colours.secondary},
    label: {textAlign: "center"},
});
