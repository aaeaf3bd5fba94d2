import {useNavigationContainerRef} from "expo-router";
import {useEffect, useEffectEvent} from "react";

/** Calls `onChange` whenever another screen comes to the front, whatever brought it there. */
export function useScreenChange(onChange) {
    const container = useNavigationContainerRef();
    const handleChange = useEffectEvent(onChange);

    useEffect(() => {
        let front = container.getCurrentRoute()?.key;
        return container.addListener("state", () => {
            const {key} = container.getCurrentRoute() ?? {};
            if (key !== front) {
                front = key;
                handleChange();
            }
        });
    }, [container]);
}
