import {StyleSheet} from "react-native";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";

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
