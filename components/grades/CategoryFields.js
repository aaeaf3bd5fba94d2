import {StyleSheet, View} from "react-native";
import FormText from "@/components/forms/FormText";
import {space} from "@/components/theme";

/** A category's name and weight, side by side, and then its `children`. */
export default function CategoryFields({path, title, autoFocus, children}) {
    return (
        <View style={styles.row}>
            <FormText
                name={`${path}.name`}
                label="Category"
                aria-label={`${title} name`}
                placeholder="Homework"
                autoFocus={autoFocus}
                next={`${path}.weight`}
                style={styles.name}
            />
            <FormText
                name={`${path}.weight`}
                label="Worth (%)"
                aria-label={`${title} worth (%)`}
                numeric
                style={styles.weight}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", alignItems: "flex-start", gap: space.small},
    name: {flex: 5},
    weight: {flex: 4},
});
