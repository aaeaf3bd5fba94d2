import {StyleSheet, View} from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../inputs/Touchable";
import {goTo} from "../navigation";
import {colours, radius, space} from "../theme";
import Headline from "./Headline";
import Remarks from "./Remarks";

export default function PredictionCard({forecast, settings}) {
    return (
        <Touchable style={styles.card} onPress={goTo("/performance")}>
            <Headline forecast={forecast} settings={settings} />
            <Remarks forecast={forecast} settings={settings} />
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
