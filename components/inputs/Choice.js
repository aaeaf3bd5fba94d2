import Chip from "./Chip";
import RadioGroup from "./RadioGroup";

/** A few `options` ({value, label, detail}), all in view. */
export default function Choice({label, options, value, error, onChange}) {
    return (
        <RadioGroup label={label} error={error}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    detail={option.detail}
                    checked={option.value === value}
                    onPress={() => option.value !== value && onChange(option.value)}
                />
            ))}
        </RadioGroup>
    );
}
