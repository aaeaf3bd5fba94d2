import BottomSheet, {BottomSheetBackdrop, BottomSheetScrollView} from "@gorhom/bottom-sheet";
import {useRef, useState} from "react";
import {StyleSheet, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../lists/Row";
import Section from "../Section";
import {colours, columnWidth} from "../theme";
import SheetLayer from "./SheetLayer";

const UNMEASURED = 1;
const MOTION = {duration: 150};
const UNANNOUNCED = {accessible: false, accessibilityRole: "none", accessibilityLabel: null};

function Backdrop(props) {
    return <BottomSheetBackdrop {...props} {...UNANNOUNCED} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export default function ActionSheet({title, detail, actions, onClosed}) {
    const sheet = useRef(null);
    const chosen = useRef(null);
    const {top, bottom} = useSafeAreaInsets();
    // Measured here, because the library's own measure is too tall in a browser.
    const [height, setHeight] = useState(UNMEASURED);

    // An action that opens something waits for the sheet to close, so that the two never animate together.
    function choose({onPress, inPlace}) {
        if (chosen.current) {
            return;
        }
        chosen.current = {afterClose: inPlace ? null : onPress};
        sheet.current.forceClose();
        if (inPlace) {
            onPress();
        }
    }

    function handleClose() {
        onClosed();
        chosen.current?.afterClose?.();
    }

    return (
        <SheetLayer label={title} onClose={onClosed}>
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
                        {[...actions, {icon: "close", label: "Cancel"}].map((action) => (
                            <Row
                                key={action.label}
                                leading={<Icon name={action.icon} />}
                                title={action.label}
                                onPress={() => choose(action)}
                            />
                        ))}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </SheetLayer>
    );
}

const styles = StyleSheet.create({
    sheet: {width: "100%", maxWidth: columnWidth, alignSelf: "center", backgroundColor: colours.surface},
});
