import {StyleSheet} from "react-native";
import {space} from "@/components/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Section from "./Section";

export default function EmptyState({icon, title, text, children}) {
    return (
        <Section style={styles.section}>
            <AppText style={styles.centred}>
                <Icon name={icon} size={48} />
            </AppText>
            <AppText variant="question" style={styles.centred}>
                {title}
            </AppText>
            <AppText style={styles.centred}>{text}</AppText>
            {children}
        </Section>
    );
}

const styles = StyleSheet.create({
    section: {paddingVertical: space.large},
    centred: {textAlign: "center"},
});
