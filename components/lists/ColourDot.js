import {StyleSheet, View} from "react-native";

export default function ColourDot({colour}) {
    return <View style={[styles.dot, {backgroundColor: colour}]} />;
}

const styles = StyleSheet.create({
    dot: {width: 12, height: 12, borderRadius: 6},
});
