import BottomSheet, {BottomSheetBackdrop, BottomSheetView} from "@gorhom/bottom-sheet";
import {useRef, useState} from "react";
import {StyleSheet, useWindowDimensions, View} from "react-native";
import {ScrollView} from "react-native-gesture-handler";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import Row from "@/components/lists/Row";
import {useScreenChange} from "@/components/navigation/useScreenChange";
import {colours, columnWidth} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Section from "@/components/ui/Section";
import SheetLayer from "./SheetLayer";

const MOST_OF_SCREEN = 0.8;
const MOTION = {duration: 150};
const UNANNOUNCED = {accessible: false, accessibilityRole: "none", accessibilityLabel: null};

function Backdrop(props) {
    return <BottomSheetBackdrop {...props} {...UNANNOUNCED} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export default function ActionSheet({title, detail, actions, onClosed}) {
    const sheet = useRef(null);
    const chosen = useRef(null);
    const {bottom} = useSafeAreaInsets();
    const {height} = useWindowDimensions();
    // While the sheet slides in, a tap could land on the wrong action.
    const [settled, setSettled] = useState(false);
    useScreenChange(onClosed);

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
                animationConfigs={MOTION}
                handleComponent={null}
                backgroundComponent={null}
                backdropComponent={Backdrop}
                onChange={(index) => setSettled(index === 0)}
                onClose={handleClose}
            >
                <BottomSheetView>
                    <ScrollView style={{maxHeight: MOST_OF_SCREEN * height}}>
                        <View style={[styles.sheet, !settled && styles.moving, {paddingBottom: bottom}]}>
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
                    </ScrollView>
                </BottomSheetView>
            </BottomSheet>
        </SheetLayer>
    );
}

const styles = StyleSheet.create({
    sheet: {width: "100%", maxWidth: columnWidth, alignSelf: "center", backgroundColor: colours.surface},
    moving: {pointerEvents: "none"},
});
