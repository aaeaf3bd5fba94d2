import {useHeaderHeight} from "@react-navigation/elements";
import {useCallback, useRef, useState} from "react";
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from "react-native";
import {useKeyboardOpen} from "@/components/hooks/useKeyboardOpen";
import {RevealContext} from "@/components/hooks/useReveal";
import {space} from "@/components/theme";
import {VisibleHeightContext} from "./VisibleHeightContext";

// For an error that appears under the field.
const ROOM_BELOW = 48;

/** A scrolling page that keeps the focused field, and its `footer`, above the keyboard. */
export default function KeyboardScroll({footer, footerInset = 0, contentStyle, children}) {
    const headerHeight = useHeaderHeight();
    // Android reports a closed keyboard as being as tall as the system bars, which would leave a gap.
    const keyboardOpen = useKeyboardOpen();
    const [visibleHeight, setVisibleHeight] = useState(0);
    const scroll = useRef(null);
    const content = useRef(null);
    const view = useRef({target: null, offset: 0, height: 0}).current;

    const reveal = useCallback(
        (target) => {
            view.target = target;
            target?.current?.measureLayout(content.current, (x, y, width, height) => {
                const leastOffset = y + height + ROOM_BELOW - view.height;
                const offset = Math.min(Math.max(view.offset, leastOffset), y - space.small);
                if (view.height > 0 && offset !== view.offset) {
                    scroll.current?.scrollTo({y: offset, animated: false});
                }
            });
        },
        [view],
    );

    function handleLayout({nativeEvent: {layout}}) {
        const keyboardCame = layout.height < view.height;
        view.height = layout.height;
        setVisibleHeight(layout.height);
        if (keyboardCame) {
            reveal(view.target);
        }
    }

    function handleScroll({nativeEvent}) {
        view.offset = nativeEvent.contentOffset.y;
    }

    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={keyboardOpen}
            keyboardVerticalOffset={headerHeight - footerInset}
            style={styles.page}
        >
            <ScrollView
                ref={scroll}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onLayout={handleLayout}
                onScroll={handleScroll}
            >
                <View ref={content} collapsable={false} style={contentStyle}>
                    <RevealContext value={reveal}>
                        <VisibleHeightContext value={visibleHeight}>{children}</VisibleHeightContext>
                    </RevealContext>
                </View>
            </ScrollView>
            {footer}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: {flex: 1},
});
