import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Wrap from "@/components/ui/Wrap";

/** The name on the left, a `figure` on the right, then an `accessory` and the `band`'s colour. */
export default function Row({leading, title, detail, figure, accessory, band, strong, testID, ...props}) {
    const Body = props.onPress ? Touchable : View;
    return (
        <View testID={testID} style={styles.row}>
            <Body accessible style={[styles.body, accessory && styles.beforeAccessory]} {...props}>
                {leading}
                <Wrap style={styles.content}>
                    <View style={styles.names}>
                        <AppText variant={strong ? "strong" : "body"}>{title}</AppText>
                        {detail ? <AppText variant="detail">{detail}</AppText> : null}
                    </View>
                    {figure}
                </Wrap>
            </Body>
            {accessory}
            <View style={[styles.band, {backgroundColor: band}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row", borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colours.hairline},
    body: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.medium,
        minHeight: 52,
        paddingVertical: space.medium,
        paddingLeft: space.normal,
        paddingRight: space.medium,
    },
    beforeAccessory: {paddingRight: 0},
    // With large text, the figure moves to a line of its own.
    content: {flex: 1, justifyContent: "flex-end"},
    names: {flexGrow: 1, flexShrink: 1, flexBasis: "55%"},
    band: {width: 8},
});
