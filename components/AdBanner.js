import {StyleSheet} from "react-native";
import AppText from "./AppText";
import {colours, space} from "./theme";

export default function AdBanner({ad}) {
    return ad ? (
        <AppText testID="ad" variant="detail" style={styles.banner}>
            Ad: {ad.text}
        </AppText>
    ) : null;
}

const styles = StyleSheet.create({
    banner: {padding: space.normal, textAlign: "center", backgroundColor: colours.surface},
});
