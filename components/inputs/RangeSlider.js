import Slider from "@react-native-community/slider";
import {StyleSheet} from "react-native";
import {colours, touchSize} from "@/components/theme";

export default function RangeSlider({label, min, max, step, value, onChange}) {
    return (
        <Slider
            // Only React Native's own components translate `aria-label`.
            accessibilityLabel={label}
            tapToSeek
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            minimumTrackTintColor={colours.accent}
            maximumTrackTintColor={colours.outline}
            thumbTintColor={colours.accent}
            style={styles.slider}
            onValueChange={onChange}
        />
    );
}

const styles = StyleSheet.create({
    slider: {flex: 1, height: touchSize},
});
