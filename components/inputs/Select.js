import OptionList from "./OptionList";
import PickerField from "./PickerField";

/** Any number of `options` ({value, label}), in a dialog. */
export default function Select({options, value, ...props}) {
    const text = options.find((option) => option.value === value)?.label ?? "Choose";

    return (
        <PickerField icon="chevron-down" text={text} {...props}>
            {(pick) => <OptionList label={props.label} options={options} value={value} onPick={pick} />}
        </PickerField>
    );
}
