import {StyleSheet} from "react-native";
import {actions} from "react-native-pell-rich-editor";
import Chip from "@/components/inputs/Chip";
import {space} from "@/components/theme";
import Wrap from "@/components/ui/Wrap";

const FORMATS = [
    {action: actions.setBold, label: "Bold"},
    {action: actions.heading2, label: "Heading"},
    {action: actions.insertBulletsList, label: "• List", name: "Bulleted list"},
    {action: actions.insertOrderedList, label: "1. List", name: "Numbered list"},
];

export default function FormatBar({active, onToggle, onLayout}) {
    return (
        <Wrap role="toolbar" aria-label="Text format" style={styles.bar} onLayout={onLayout}>
            {FORMATS.map(({action, label, name}) => (
                <Chip
                    key={action}
                    role="checkbox"
                    label={label}
                    aria-label={name}
                    checked={active.includes(action)}
                    onPress={() => onToggle(action)}
                />
            ))}
        </Wrap>
    );
}

const styles = StyleSheet.create({
    bar: {gap: space.tiny, padding: space.tiny, paddingTop: space.medium},
});
