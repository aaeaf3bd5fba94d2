import {useState} from "react";
import {Keyboard, StyleSheet} from "react-native";
import Dialog from "@/components/overlays/Dialog";
import {space} from "@/components/theme";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Section from "@/components/ui/Section";
import Button from "./Button";
import Outline from "./Outline";
import Touchable from "./Touchable";

/** A field that opens a dialog. `children(pick)` draws what to pick from. A `quiet` one is a line without a frame. */
export default function PickerField({label, text, icon, error, hint, quiet, onChange, children}) {
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);

    function handleOpen() {
        Keyboard.dismiss();
        setOpen(true);
    }

    function pick(value) {
        close();
        onChange(value);
    }

    const content = (
        <>
            <Touchable
                aria-label={`${label}: ${text}`}
                style={[styles.field, quiet && styles.line]}
                onPress={handleOpen}
            >
                <AppText style={quiet ? styles.lineText : styles.text}>{text}</AppText>
                <Icon name={icon} size={20} />
            </Touchable>
            {open ? (
                <Dialog label={label} onClose={close}>
                    {children(pick)}
                    <Section>
                        <Button secondary label="Cancel" onPress={close} />
                    </Section>
                </Dialog>
            ) : null}
        </>
    );

    return quiet ? (
        content
    ) : (
        <Outline label={label} error={error} hint={hint}>
            {content}
        </Outline>
    );
}

const styles = StyleSheet.create({
    field: {flexDirection: "row", alignItems: "center", gap: space.small, padding: space.medium},
    text: {flex: 1},
    line: {alignSelf: "flex-start", maxWidth: "100%", gap: space.tiny, padding: 0},
    lineText: {flexShrink: 1},
});
