import {StyleSheet, View} from "react-native";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import {formatPlain} from "@/lib/common/numbers";
import {subjectMark} from "@/lib/grades/averages";
import {chanceText, subjectOutlookText} from "@/lib/prediction/adviceWording";
import {subjectOutlookIn} from "@/lib/prediction/forecast";
import {roughly} from "@/lib/prediction/range";
import {useSettings} from "@/store/state";
import OutlookBar from "./OutlookBar";
import {useForecast} from "./useForecast";

/** A subject's likely final mark and the chance of its target, while it has something left to grade. */
export default function SubjectOutlook({subject}) {
    const {maxMark} = useSettings();
    const outlook = subjectOutlookIn(useForecast(), subject);
    if (!outlook || outlook.ungraded === 0) {
        return null;
    }
    const chance = chanceText(outlook, maxMark);

    return (
        <View testID="subject-outlook" style={styles.outlook}>
            <AppText>
                {subjectOutlookText(outlook, maxMark)}.
                {chance ? (
                    <AppText variant="strong">
                        {" "}
                        Reaching {formatPlain(subject.targetMark)}: {chance}.
                    </AppText>
                ) : null}
            </AppText>
            <OutlookBar
                mark={subjectMark(subject, maxMark)}
                target={subject.targetMark}
                {...roughly(outlook, maxMark)}
                maxMark={maxMark}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    outlook: {gap: space.tiny},
});
