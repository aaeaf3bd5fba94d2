import Chip from "./Chip";
import RadioGroup from "./RadioGroup";

/** A few `options` ({value, label}), all in view. */
export default function Choice({label, options, value, onChange}) {
    return (
        <RadioGroup label={label}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    checked={option.value === value}
                    onPress={() => option.value !== value && onChange(option.value)}
                />
            ))}
        </RadioGroup>
    );
}
