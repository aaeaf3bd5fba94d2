import {StyleSheet} from "react-native";
import LinkButton from "@/components/inputs/LinkButton";
import {goTo} from "@/components/navigation/go";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import {today} from "@/lib/common/dates";
import {goalText, whereToWorkText, yearText} from "@/lib/prediction/adviceWording";
import {yearOutlook} from "@/lib/prediction/goal";
import {whereToWork} from "@/lib/prediction/whereToWork";
import {useBook} from "@/store/state";

/** What the student can do: the subject to work on, and the year's goal. */
export default function Advice({forecast}) {
    const book = useBook();
    const {settings} = book;
    const work = whereToWork(forecast, settings.maxMark);
    const outlook = yearOutlook(book, today());
    const {year} = outlook;
    const lines = [yearText(outlook, settings), goalText(outlook, settings)].filter(Boolean);

    return (
        <>
            {work ? (
                <Section testID="where-to-work" heading={`Where to work: ${work.subject.name}`} style={styles.section}>
                    <AppText>{whereToWorkText(work, settings)}</AppText>
                    <LinkButton
                        icon="chevron-forward"
                        label={`Try a mark in ${work.subject.name}`}
                        onPress={goTo(`/subject/${work.subject.id}/try`)}
                    />
                </Section>
            ) : null}
            <Section testID="year" heading={`Your year, ${year.name}`} style={styles.section}>
                {lines.map((line) => (
                    <AppText key={line}>{line}.</AppText>
                ))}
                <LinkButton
                    icon="flag-outline"
                    label={year.goal === null ? "Set a goal for the year" : "Change your goal"}
                    onPress={goTo(`/year/${year.id}/goal`)}
                />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    section: {paddingBottom: 0, gap: space.tiny},
});
