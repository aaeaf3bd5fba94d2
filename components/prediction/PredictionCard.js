import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {goTo} from "@/components/navigation/go";
import {colours, radius, space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Headline from "./Headline";
import Remarks from "./Remarks";

export default function PredictionCard({forecast}) {
    return (
        <Touchable style={styles.card} onPress={goTo("/performance")}>
            <Headline forecast={forecast} />
            <Remarks forecast={forecast} />
            <View style={styles.more}>
                <AppText variant="strong" style={styles.link}>
                    See your performance
                </AppText>
                <Icon name="chevron-forward" size={20} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {padding: space.normal, gap: space.small, borderRadius: radius, backgroundColor: colours.surface},
    more: {flexDirection: "row", alignItems: "center", justifyContent: "space-between"},
    link: {flex: 1, color: colours.accent},
});
