import {StyleSheet, View} from "react-native";
import {showSheet, useOverlays} from "./overlays";

const close = () => showSheet(null);

/** Hides its children from screen readers while a sheet covers them. */
export default function SheetHost({children}) {
    const sheet = useOverlays((state) => state.sheet);
    // Metro runs a default import at once, and this one brings all of Reanimated.
    const ActionSheet = sheet && require("./ActionSheet").default;
    return (
        <>
            <View aria-hidden={sheet !== null} collapsable={false} style={styles.app}>
                {children}
            </View>
            {sheet ? <ActionSheet {...sheet} onClosed={close} /> : null}
        </>
    );
}

const styles = StyleSheet.create({
    app: {flex: 1},
});
