import {Pressable, StyleSheet} from "react-native";
import {useShieldedPress} from "@/components/overlays/doubleTap";
import {touchSize} from "@/components/theme";

/** The base of every control: large enough for a thumb, and visibly pressed. With `once`, a double tap is one press. */
export default function Touchable({role = "button", once, style, onPress, ...props}) {
    const handlePress = useShieldedPress(onPress, once);
    return (
        <Pressable
            role={role}
            {...props}
            style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.faded]}
            onPress={handlePress}
        />
    );
}

const styles = StyleSheet.create({
    target: {minWidth: touchSize, minHeight: touchSize, justifyContent: "center"},
    faded: {opacity: 0.55},
});
