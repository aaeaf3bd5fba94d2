import BottomSheet, {BottomSheetBackdrop, BottomSheetScrollView} from "@gorhom/bottom-sheet";
import {useRef, useState} from "react";
import {Modal, StyleSheet, View} from "react-native";
import {GestureHandlerRootView} from "react-native-gesture-handler";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../lists/Row";
import Section from "../Section";
import {colours, columnWidth} from "../theme";

const FIRST_HEIGHT = 300;
const MOTION = {duration: 150};
const UNANNOUNCED = {accessible: false, accessibilityRole: "none", accessibilityLabel: null};

function Backdrop(props) {
    return <BottomSheetBackdrop {...props} {...UNANNOUNCED} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** The modal keeps screen readers inside the sheet, and lets Android's back button close it. */
export default function ActionSheet({title, detail, actions, onClosed}) {
    const sheet = useRef(null);
    const chosen = useRef(null);
    const {top, bottom} = useSafeAreaInsets();
    // Measured here, because the library's own measure is too tall in a browser.
    const [height, setHeight] = useState(FIRST_HEIGHT);

    const choose = (onPress) => () => {
        chosen.current = onPress;
        sheet.current.forceClose();
    };

    // The action waits for the sheet to close, so that the two never animate together.
    function handleClose() {
        onClosed();
        chosen.current?.();
    }

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClosed}>
            <GestureHandlerRootView style={styles.screen}>
                <BottomSheet
                    ref={sheet}
                    {...UNANNOUNCED}
                    enablePanDownToClose
                    enableOverDrag={false}
                    enableDynamicSizing={false}
                    snapPoints={[height]}
                    topInset={top}
                    animationConfigs={MOTION}
                    handleComponent={null}
                    backgroundComponent={null}
                    backdropComponent={Backdrop}
                    onClose={handleClose}
                >
                    <BottomSheetScrollView>
                        <View
                            style={[styles.sheet, {paddingBottom: bottom}]}
                            onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
                        >
                            <Section>
                                <AppText variant="question">{title}</AppText>
                                {detail ? <AppText variant="detail">{detail}</AppText> : null}
                            </Section>
                            {[...actions, {icon: "close", label: "Cancel"}].map(({icon, label, onPress}) => (
                                <Row
                                    key={label}
                                    leading={<Icon name={icon} />}
                                    title={label}
                                    onPress={choose(onPress)}
                                />
                            ))}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1},
    sheet: {width: "100%", maxWidth: columnWidth, alignSelf: "center", backgroundColor: colours.surface},
});
