import {useRef, useState} from "react";
import {StyleSheet, View} from "react-native";
// This runs all of Reanimated, so no screen that the app starts on should import this file.
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {colours} from "@/components/theme";
import Icon from "@/components/ui/Icon";

const FULL_SWIPE = 72;
// A drag to the right is left to an iPhone's swipe back.
const NEVER = 10000;

/**
 * A swipe to the left asks to delete. It is a shortcut: the row's sheet has the same action. `children(swiping)` must
 * ignore presses meanwhile, as a mouse ends its drag with a click.
 */
export default function SwipeToDelete({onDelete, children}) {
    const swipeable = useRef(null);
    const [swiping, setSwiping] = useState(false);

    function handleOpen() {
        swipeable.current.close();
        onDelete();
    }

    const renderHint = () => (
        <View style={styles.hint}>{swiping ? <Icon name="trash" colour={colours.surface} /> : null}</View>
    );

    return (
        <Swipeable
            ref={swipeable}
            dragOffsetFromLeftEdge={NEVER}
            overshootRight={false}
            childrenContainerStyle={styles.row}
            renderRightActions={renderHint}
            onSwipeableOpenStartDrag={() => setSwiping(true)}
            onSwipeableWillOpen={handleOpen}
            onSwipeableClose={() => setSwiping(false)}
        >
            {children(swiping)}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    row: {backgroundColor: colours.ground},
    hint: {width: FULL_SWIPE, alignItems: "center", justifyContent: "center", backgroundColor: colours.error},
});
