import {useIsFocused} from "@react-navigation/native";
import {useEffect, useEffectEvent, useRef, useState} from "react";
import {StyleSheet, View} from "react-native";
import {colours} from "@/components/theme";

/** Marks the session that the schedule was turned to, and calls `onShown(view)` once it can be measured. */
export default function PickedRow({pick, onShown, children}) {
    const view = useRef(null);
    const focused = useIsFocused();
    // In a browser, a covered screen has no layout.
    const [hasLayout, setHasLayout] = useState(false);
    const show = useEffectEvent(() => onShown(view.current));

    useEffect(() => {
        if (focused && hasLayout) {
            show();
        }
    }, [pick, focused, hasLayout]);

    return (
        <View
            ref={view}
            testID="picked"
            style={styles.picked}
            onLayout={({nativeEvent: {layout}}) => setHasLayout(layout.height > 0)}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    picked: {backgroundColor: colours.notice},
});
