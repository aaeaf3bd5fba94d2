import {useEffect, useState} from "react";
import {AppState} from "react-native";

const MINUTE = 60000;

/** The time, renewed each minute and on return to the foreground. */
export function useNow() {
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const renew = () => setNow(new Date());
        const timer = setTimeout(renew, MINUTE - (now % MINUTE));
        const subscription = AppState.addEventListener("change", renew);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [now]);

    return now;
}
