import {ScrollView} from "react-native";
import Button from "@/components/inputs/Button";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import Dialog from "./Dialog";
import {useOverlays} from "./overlays";

export default function ConfirmHost() {
    const question = useOverlays((state) => state.question);

    const answer = (confirmed) => () => {
        useOverlays.setState({question: null});
        question.resolve(confirmed);
    };

    return question ? (
        <Dialog label={question.title} onClose={answer(false)}>
            <ScrollView keyboardShouldPersistTaps="handled">
                <Section>
                    <AppText variant="title">{question.title}</AppText>
                    <AppText>{question.text}</AppText>
                    <Button
                        secondary
                        destructive={question.destructive}
                        label={question.confirmLabel}
                        onPress={answer(true)}
                    />
                    <Button label={question.cancelLabel ?? "Cancel"} onPress={answer(false)} />
                </Section>
            </ScrollView>
        </Dialog>
    ) : null;
}
