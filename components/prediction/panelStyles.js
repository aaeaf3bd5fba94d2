import {StyleSheet} from "react-native";
import {colours, space} from "@/components/theme";

/** Performance's sections, with a hairline under each. */
export const panelStyles = StyleSheet.create({
    panel: {
        paddingTop: space.medium,
        paddingBottom: space.tiny,
        gap: space.tiny,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colours.hairline,
    },
});
