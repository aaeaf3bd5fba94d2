import {useIsFocused, useNavigation} from "@react-navigation/native";
import {useEffect, useState} from "react";

/** An iPhone starts to uncover a screen before it has the focus: during a swipe back, and after the header's Back. */
export function useIsCovered() {
    const navigation = useNavigation();
    const focused = useIsFocused();
    const [uncovered, setUncovered] = useState(false);

    useEffect(
        // A tab's transition has no `data`, and it has the focus by then.
        () => navigation.addListener("transitionStart", ({data}) => setUncovered(data?.closing === false)),
        [navigation],
    );

    return !focused && !uncovered;
}
