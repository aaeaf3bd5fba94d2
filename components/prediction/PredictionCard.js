import {StyleSheet, View} from "react-native";
import Touchable from "@/components/inputs/Touchable";
import {goTo} from "@/components/navigation/go";
import {colours, radius, space} from "@/components/theme";
import Icon from "@/components/ui/Icon";
import {today} from "@/lib/common/dates";
import {goalText, yearText} from "@/lib/prediction/adviceWording";
import {yearOutlook} from "@/lib/prediction/goal";
import {clampText, directionText, outlookText, predictionText} from "@/lib/prediction/wording";
import {useBook} from "@/store/state";
import Headline from "./Headline";
import Remarks from "./Remarks";
import {useForecast} from "./useForecast";

/** One large figure and at most three lines: about the trend, this semester and this year. */
export default function PredictionCard() {
    const book = useBook();
    const forecast = useForecast();
    if (!forecast) {
        return null;
    }
    const {settings} = book;
    const year = yearOutlook(book, today());
    const lines = [
        ...(forecast.early
            ? [predictionText(forecast, settings), clampText(forecast)]
            : [
                  clampText(forecast) ?? directionText(forecast, settings),
                  forecast.outlook && outlookText(forecast, settings),
              ]),
        goalText(year, settings) ??
            (!forecast.outlook && year.names.length > 0 && forecast.basis === "trend" && yearText(year, settings)),
    ];

    return (
        <Touchable testID="prediction-card" style={styles.card} onPress={goTo("/performance")}>
            <View style={styles.words}>
                <Headline forecast={forecast} />
                <Remarks lines={lines} />
            </View>
            <View role="img" aria-label="See your performance">
                <Icon name="chevron-forward" size={20} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        padding: space.medium,
        paddingRight: space.tiny,
        borderRadius: radius,
        backgroundColor: colours.surface,
    },
    words: {flex: 1},
});
