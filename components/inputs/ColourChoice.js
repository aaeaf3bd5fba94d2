import {StyleSheet} from "react-native";
import {SUBJECT_COLOURS} from "../../lib/gradebook/defaults";
import Icon from "../Icon";
import {colours, radius} from "../theme";
import RadioGroup from "./RadioGroup";
import Touchable from "./Touchable";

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
