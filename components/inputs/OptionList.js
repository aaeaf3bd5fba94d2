import {useRef} from "react";
import {ScrollView, View} from "react-native";
import Row from "@/components/lists/Row";
import Icon from "@/components/ui/Icon";
import Section from "@/components/ui/Section";

const OPTIONS_ABOVE_CHOSEN = 3;

/** It opens at the chosen option, however far down that is. */
export default function OptionList({label, options, value, onPick}) {
    const scroll = useRef(null);

    function showChosen({nativeEvent: {layout}}) {
        scroll.current?.scrollTo({y: Math.max(0, layout.y - OPTIONS_ABOVE_CHOSEN * layout.height), animated: false});
    }

    return (
        <>
            <Section heading={label} />
            <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
                {options.map((option) => {
                    const checked = option.value === value;
                    return (
                        <View key={String(option.value)} onLayout={checked ? showChosen : undefined}>
                            <Row
                                role="radio"
                                aria-checked={checked}
                                leading={<Icon name={checked ? "radio-button-on" : "radio-button-off"} />}
                                title={option.label}
                                onPress={() => onPick(option.value)}
                            />
                        </View>
                    );
                })}
            </ScrollView>
        </>
    );
}
