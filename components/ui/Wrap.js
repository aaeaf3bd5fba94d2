import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";

/** A row whose items move to the next line when large text leaves no room. */
export default function Wrap({spread, style, ...props}) {
    return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.small},
    spread: {justifyContent: "space-between"},
});
