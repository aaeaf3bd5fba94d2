import {StyleSheet} from "react-native";
import SemesterPicker from "@/components/grades/SemesterPicker";
import {tryWrite} from "@/components/overlays/tryWrite";
import NextSession from "@/components/plan/NextSession";
import {space} from "@/components/theme";
import Section from "@/components/ui/Section";
import {hasSubjects, timeline} from "@/lib/gradebook/lookup";
import {changeSettings} from "@/store/gradebook";
import {useBook} from "@/store/state";
import ForecastCard from "./ForecastCard";
import MovingOn from "./MovingOn";

const handleSemester = (currentSemesterId) => tryWrite(() => changeSettings({currentSemesterId}));

export default function HomeHeader() {
    const {years, settings} = useBook();

    return (
        <>
            <Section style={styles.top}>
                <SemesterPicker
                    label="Current semester"
                    places={timeline(years)}
                    value={settings.currentSemesterId}
                    onChange={handleSemester}
                />
                <MovingOn />
                {hasSubjects(years) ? <ForecastCard /> : null}
            </Section>
            <NextSession />
        </>
    );
}

const styles = StyleSheet.create({
    top: {paddingTop: 0, paddingBottom: space.small, gap: space.tiny},
});
