import {useImperativeHandle, useRef, useState} from "react";
import {StyleSheet, View} from "react-native";
import {actions, RichEditor} from "react-native-pell-rich-editor";
import {useReveal} from "@/components/hooks/useReveal";
import Chip from "@/components/inputs/Chip";
import Outline from "@/components/inputs/Outline";
import {space} from "@/components/theme";
import Wrap from "@/components/ui/Wrap";
import {EDITOR_PAGE} from "./editorPage";

const FORMATS = [
    {label: "Bold", on: actions.setBold},
    {label: "Heading", on: actions.heading2, off: actions.setParagraph},
    {label: "• List", name: "Bulleted list", on: actions.insertBulletsList},
    {label: "1. List", name: "Numbered list", on: actions.insertOrderedList},
];

/** Its `ref` has `focus()`, and `flush()`, which reports the last keystrokes that `onChange` has not heard yet. */
export default function BodyEditor({ref, value, error, onChange}) {
    const editor = useRef(null);
    const [ready, setReady] = useState(false);
    const [active, setActive] = useState([]);
    const [frame, reveal] = useReveal();

    useImperativeHandle(ref, () => ({
        focus: () => editor.current.focusContentEditor(),
        // An editor that has not loaded, or no longer answers, must not blank the note.
        flush: () => ready && editor.current.getContentHtml().then(onChange, () => {}),
    }));

    function handleReady() {
        editor.current.registerToolbar(setActive);
        setReady(true);
    }

    function toggle({on, off = on}) {
        editor.current.showAndroidKeyboard();
        editor.current.sendAction(active.includes(on) ? off : on, "result");
    }

    return (
        <Outline {...frame} label="Note" error={error}>
            <Wrap role="toolbar" aria-label="Text format" style={styles.toolbar}>
                {FORMATS.map((format) => (
                    <Chip
                        key={format.on}
                        role="checkbox"
                        label={format.label}
                        aria-label={format.name}
                        checked={active.includes(format.on)}
                        onPress={() => toggle(format)}
                    />
                ))}
            </Wrap>
            <View style={styles.page}>
                <RichEditor
                    ref={editor}
                    html={EDITOR_PAGE}
                    useContainer={false}
                    initialContentHTML={value}
                    editorInitializedCallback={handleReady}
                    onChange={onChange}
                    onFocus={reveal}
                />
            </View>
        </Outline>
    );
}

const styles = StyleSheet.create({
    toolbar: {gap: space.tiny, padding: space.tiny, paddingTop: space.medium},
    page: {height: 240},
});
