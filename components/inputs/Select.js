import {FlatList} from "react-native";
import Row from "@/components/lists/Row";
import Icon from "@/components/ui/Icon";
import Section from "@/components/ui/Section";
import PickerField from "./PickerField";

/** Any number of `options` ({value, label}), in a dialog. */
export default function Select({options, value, ...props}) {
    const text = options.find((option) => option.value === value)?.label ?? "Choose";

    const renderOption = (option, pick) => (
        <Row
            role="radio"
            aria-checked={option.value === value}
            leading={<Icon name={option.value === value ? "radio-button-on" : "radio-button-off"} />}
            title={option.label}
            onPress={() => pick(option.value)}
        />
    );

    return (
        <PickerField icon="chevron-down" text={text} {...props}>
            {(pick) => (
                <FlatList
                    data={options}
                    keyExtractor={(option) => String(option.value)}
                    keyboardShouldPersistTaps="handled"
                    ListHeaderComponent={<Section heading={props.label} />}
                    renderItem={({item}) => renderOption(item, pick)}
                />
            )}
        </PickerField>
    );
}
