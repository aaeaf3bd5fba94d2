import {StyleSheet} from "react-native";
import Select from "@/components/inputs/Select";
import {tryWrite} from "@/components/overlays/tryWrite";
import NextSession from "@/components/plan/NextSession";
import PredictionCard from "@/components/prediction/PredictionCard";
import {space} from "@/components/theme";
import Section from "@/components/ui/Section";
import {semesterChoices, timeline} from "@/lib/gradebook/lookup";
import {changeSettings} from "@/store/gradebook";
import {useBook} from "@/store/state";
import MovingOn from "./MovingOn";

const handleSemester = (currentSemesterId) => tryWrite(() => changeSettings({currentSemesterId}));

export default function HomeHeader() {
    const {years, settings} = useBook();

    return (
        <>
            <Section style={styles.top}>
                <Select
                    label="Current semester"
                    options={semesterChoices(timeline(years))}
                    value={settings.currentSemesterId}
                    onChange={handleSemester}
                />
                <MovingOn />
                <PredictionCard />
            </Section>
            <NextSession />
        </>
    );
}

const styles = StyleSheet.create({
    top: {paddingVertical: space.small},
});
