import {StyleSheet, View} from "react-native";
import {useShield} from "./doubleTap";

// How far a finger drifts between two taps.
const REACH = 24;

// In a browser, a tap on nothing would take the focus from a form's first field.
const keepFocus = (event) => event.preventDefault();

/** A real view, so that it also stops taps on the tab bar, the native header and text fields. */
export default function TapShield() {
    const spot = useShield((state) => state.spot);
    return spot ? (
        <View
            aria-hidden
            testID="tap-shield"
            collapsable={false}
            style={[styles.shield, {left: spot.x - REACH, top: spot.y - REACH}]}
            onMouseDown={keepFocus}
        />
    ) : null;
}

const styles = StyleSheet.create({
    // On Android, gesture-handler looks through a view without a background, and "transparent" sets none.
    shield: {position: "absolute", width: 2 * REACH, height: 2 * REACH, backgroundColor: "#00000001"},
});
