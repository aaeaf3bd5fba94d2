import {StyleSheet} from "react-native";
import RadioGroup from "@/components/inputs/RadioGroup";
import Touchable from "@/components/inputs/Touchable";
import {colours, radius} from "@/components/theme";
import Icon from "@/components/ui/Icon";
import {SUBJECT_COLOURS} from "@/lib/gradebook/defaults";

export default function ColourChoice({label, value, onChange}) {
    return (
        <RadioGroup label={label}>
            {SUBJECT_COLOURS.map(({label: name, value: colour}) => (
                <Touchable
                    key={colour}
                    role="radio"
                    aria-label={name}
                    aria-checked={colour === value}
                    style={[styles.swatch, {backgroundColor: colour}]}
                    onPress={() => onChange(colour)}
                >
                    {colour === value ? <Icon name="checkmark" colour={colours.surface} /> : null}
                </Touchable>
            ))}
        </RadioGroup>
    );
}

const styles = StyleSheet.create({
    swatch: {flexGrow: 1, flexBasis: "16%", alignItems: "center", borderRadius: radius},
});
