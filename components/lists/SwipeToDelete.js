import {useRef, useState} from "react";
import {StyleSheet, View} from "react-native";
// The Reanimated version of this component would load all of that library to open a subject.
import Swipeable from "react-native-gesture-handler/Swipeable";
import {colours, space} from "@/components/theme";
import Icon from "@/components/ui/Icon";

function renderHint() {
    return (
        <View style={styles.hint}>
            <Icon name="trash" colour={colours.surface} />
        </View>
    );
}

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

    return (
        <Swipeable
            ref={swipeable}
            overshootRight={false}
            childrenContainerStyle={styles.row}
            renderRightActions={renderHint}
            onSwipeableOpenStartDrag={() => setSwiping(true)}
            onSwipeableOpen={handleOpen}
            onSwipeableClose={() => setSwiping(false)}
        >
            {children(swiping)}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    row: {backgroundColor: colours.ground},
    hint: {justifyContent: "center", paddingHorizontal: space.large, backgroundColor: colours.error},
});
