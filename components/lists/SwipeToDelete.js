import {StyleSheet, View} from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {useRef} from "react";
import Icon from "../Icon";
import {colours, space} from "../theme";

function renderHint() {
    return (
        <View style={styles.hint}>
            <Icon name="trash" colour={colours.surface} />
        </View>
    );
}

/** A swipe to the left asks to delete. It is a shortcut: the row's sheet has the same action. */
export default function SwipeToDelete({onDelete, children}) {
    const swipeable = useRef(null);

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
            onSwipeableWillOpen={handleOpen}
        >
            {children}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    row: {backgroundColor: colours.ground},
    hint: {justifyContent: "center", paddingHorizontal: space.large, backgroundColor: colours.error},
});
