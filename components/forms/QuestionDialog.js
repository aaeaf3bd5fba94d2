import {ScrollView} from "react-native";
import Button from "@/components/inputs/Button";
import Dialog from "@/components/overlays/Dialog";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";

/** `onAnswer` gets the chosen option's `answer`, or null. */
export default function QuestionDialog({question: {title, text, options, cancelLabel = "Keep editing"}, onAnswer}) {
    const cancel = () => onAnswer(null);

    return (
        <Dialog label={title} onClose={cancel}>
            <ScrollView key={title} keyboardShouldPersistTaps="handled">
                <Section>
                    <AppText role="alert" variant="question">
                        {title}
                    </AppText>
                    {text ? <AppText>{text}</AppText> : null}
                    {options.map(({label, detail, answer}, index) => (
                        <Button key={index} label={label} detail={detail} onPress={() => onAnswer(answer)} />
                    ))}
                    <Button secondary label={cancelLabel} onPress={cancel} />
                </Section>
            </ScrollView>
        </Dialog>
    );
}
