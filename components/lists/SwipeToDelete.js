import {useState} from "react";
import {Animated, StyleSheet, View} from "react-native";
import {PanGestureHandler, State} from "react-native-gesture-handler";
import {colours} from "@/components/theme";
import Icon from "@/components/ui/Icon";

const STARTS_AT = -10;
const FULL_SWIPE = 72;
const TO_THE_LEFT = {inputRange: [-FULL_SWIPE, 0], outputRange: [-FULL_SWIPE, 0], extrapolate: "clamp"};
const SLIDE_BACK = {toValue: 0, duration: 150, useNativeDriver: true};

function createMotion() {
    const drag = new Animated.Value(0);
    return {
        style: [styles.row, {transform: [{translateX: drag.interpolate(TO_THE_LEFT)}]}],
        follow: Animated.event([{nativeEvent: {translationX: drag}}], {useNativeDriver: true}),
        slideBack(from, onEnd) {
            drag.setValue(Math.max(from, -FULL_SWIPE));
            Animated.timing(drag, SLIDE_BACK).start(onEnd);
        },
    };
}

/**
 * A swipe to the left asks to delete. It is a shortcut: the row's sheet has the same action. `children(swiping)` must
 * ignore presses meanwhile, as a mouse ends its drag with a click.
 */
export default function SwipeToDelete({onDelete, children}) {
    const [motion] = useState(createMotion);
    const [swiping, setSwiping] = useState(false);

    function handleState({nativeEvent: {state, oldState, translationX}}) {
        if (state === State.ACTIVE) {
            setSwiping(true);
        } else if (oldState === State.ACTIVE) {
            motion.slideBack(translationX, () => setSwiping(false));
            if (state === State.END && translationX < -FULL_SWIPE / 2) {
                onDelete();
            }
        }
    }

    return (
        <View>
            {swiping ? (
                <View style={styles.hint}>
                    <Icon name="trash" colour={colours.surface} />
                </View>
            ) : null}
            <PanGestureHandler
                activeOffsetX={STARTS_AT}
                touchAction="pan-y"
                onGestureEvent={motion.follow}
                onHandlerStateChange={handleState}
            >
                <Animated.View style={motion.style}>{children(swiping)}</Animated.View>
            </PanGestureHandler>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {backgroundColor: colours.ground},
    hint: {
        position: "absolute",
        top: 0,
        right: 0,
        bottom: 0,
        width: FULL_SWIPE,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colours.error,
    },
});
