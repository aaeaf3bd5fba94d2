import {useState} from "react";
import {View} from "react-native";
import LinkButton from "./LinkButton";

export default function Disclosure({label, children}) {
    const [open, setOpen] = useState(false);
    return (
        <View>
            <LinkButton
                aria-expanded={open}
                icon={open ? "chevron-up" : "chevron-down"}
                label={label}
                onPress={() => setOpen(!open)}
            />
            {open ? children : null}
        </View>
    );
}
