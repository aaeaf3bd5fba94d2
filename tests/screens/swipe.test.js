import {act, screen} from "expo-router/testing-library";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import {openApp, SCHOOL, settle} from "../support/renderApp";

// Reanimated's mock measures nothing, so these are the swipeable's own events. The browser tests drag a real row.

const row = () => screen.getByRole("button", {name: /^Test 1/, includeHiddenElements: true});
const report = (event) => act(() => screen.UNSAFE_getByType(Swipeable).props[event]("left"));

test.each([
    ["a full swipe asks to delete", "onSwipeableWillOpen", 1],
    ["one that falls short does not", "onSwipeableClose", 0],
])("%s, and the row takes taps again afterwards", async (_, ending, questions) => {
    const {stored} = await openApp("/subject/y1s3j1", SCHOOL);
    report("onSwipeableOpenStartDrag");
    expect(row()).toBeDisabled();
    report(ending);
    await settle();
    expect(screen.queryAllByText("Delete Test 1?")).toHaveLength(questions);
    expect(row()).toBeEnabled();
    expect(stored().assessments).toHaveLength(3);
});
