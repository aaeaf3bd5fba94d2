import {useLayoutEffect, useRef} from "react";

// For the reminders' banner, which can still appear above the row.
const ROOM_BELOW = 140;
const FIRST_ROWS = 10;

/**
 * Each pick, and a new day, take the list to its top. Gives the list's props, and a function that goes on from there to
 * a row that is out of view, once per pick. Rows differ in height, so the list itself cannot tell where one is.
 */
export function useScrollToPick(records, pick, today) {
    const ref = useRef(null);
    const view = useRef({height: 0, shownPick: null}).current;

    useLayoutEffect(() => {
        ref.current.scrollToOffset({offset: 0, animated: false});
    }, [pick, today]);

    function handleLayout({nativeEvent: {layout}}) {
        // In a browser, a covered screen has no height.
        view.height = layout.height || view.height;
    }

    function scrollToRow(row) {
        if (view.shownPick !== pick) {
            view.shownPick = pick;
            row.measureLayout(ref.current.getNativeScrollRef().getInnerViewRef(), (x, y, width, height) => {
                const offset = Math.min(y, Math.max(0, y + height + ROOM_BELOW - view.height));
                ref.current?.scrollToOffset({offset, animated: false});
            });
        }
    }

    // The row has to be drawn before it can be measured, however far down it is.
    const initialNumToRender = Math.max(FIRST_ROWS, records.findIndex(({id}) => id === pick?.sessionId) + 1);
    return [{ref, initialNumToRender, onLayout: handleLayout}, scrollToRow];
}
