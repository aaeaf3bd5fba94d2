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

/** A field that opens a dialog. `children(pick)` draws what to pick from. */
export default function PickerField({label, text, icon, error, hint, onChange, children}) {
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

    return (
        <Outline label={label} error={error} hint={hint}>
            <Touchable aria-label={`${label}: ${text}`} style={styles.field} onPress={handleOpen}>
                <AppText style={styles.text}>{text}</AppText>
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
        </Outline>
    );
}

const styles = StyleSheet.create({
    field: {flexDirection: "row", alignItems: "center", gap: space.small, padding: space.medium},
    text: {flex: 1},
});
