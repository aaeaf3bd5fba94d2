import {StyleSheet} from "react-native";
import {colours, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {useAd} from "@/store/useAd";

export default function AdBanner() {
    const ad = useAd();
    return ad ? (
        <AppText testID="ad" variant="detail" style={styles.banner}>
            Ad: {ad.text}
        </AppText>
    ) : null;
}

const styles = StyleSheet.create({
    banner: {padding: space.normal, textAlign: "center", backgroundColor: colours.surface},
});
