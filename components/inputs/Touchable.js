import {Pressable, StyleSheet} from "react-native";
import {touchSize} from "@/components/theme";

/** The base of every control: large enough for a thumb, and visibly pressed. */
export default function Touchable({role = "button", style, ...props}) {
    return (
        <Pressable
            role={role}
            {...props}
            style={({pressed}) => [styles.target, style, (pressed || props.disabled) && styles.faded]}
        />
    );
}

const styles = StyleSheet.create({
    target: {minWidth: touchSize, minHeight: touchSize, justifyContent: "center"},
    faded: {opacity: 0.55},
});
