import {act, screen} from "expo-router/testing-library";
import {PanGestureHandler, State} from "react-native-gesture-handler";
import {openApp, SCHOOL, settle} from "../support/renderApp";

const row = () => screen.getByRole("button", {name: /^Test 1/, includeHiddenElements: true});

function report(nativeEvent) {
    act(() => screen.UNSAFE_getByType(PanGestureHandler).props.onHandlerStateChange({nativeEvent}));
}

test.each([
    ["a full swipe asks to delete", {state: State.END, translationX: -200}, 1],
    ["a short one does not", {state: State.END, translationX: -20}, 0],
    ["nor does one that is drawn back", {state: State.END, translationX: 50}, 0],
    ["nor one that the system cancels", {state: State.CANCELLED, translationX: -200}, 0],
])("%s, and the row takes taps again afterwards", async (_, ending, questions) => {
    const {stored} = await openApp("/subject/y1s3j1", SCHOOL);
    report({oldState: State.BEGAN, state: State.ACTIVE, translationX: -11});
    expect(row()).toBeDisabled();
    report({oldState: State.ACTIVE, ...ending});
    await settle();
    expect(screen.queryAllByText("Delete Test 1?")).toHaveLength(questions);
    expect(row()).toBeEnabled();
    expect(stored().assessments).toHaveLength(3);
});
