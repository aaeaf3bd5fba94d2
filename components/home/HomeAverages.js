import {StyleSheet, View} from "react-native";
import {annualAverage, semesterAverage} from "@/lib/grades/averages";
import {useSettings} from "@/store/state";
import AverageCell from "./AverageCell";

export default function HomeAverages({year, semester}) {
    const {maxMark} = useSettings();

    return (
        <View style={styles.row}>
            <AverageCell
                title="Semester average"
                average={semesterAverage(semester, maxMark)}
                href={`/semester/${semester.id}`}
            />
            <AverageCell title="Annual average" average={annualAverage(year, maxMark)} href={`/year/${year.id}`} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: "row"},
});
