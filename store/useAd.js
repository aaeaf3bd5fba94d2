import {useEffect, useState} from "react";
import {adSlot} from "@/services/adSlot";
import {useApp} from "./state";

/** The ad for Home, or null. Without consent none is asked for, and a failure stays silent. */
export function useAd() {
    const consent = useApp((state) => state.book.settings.adConsent);
    const [ad, setAd] = useState(null);

    useEffect(() => {
        if (consent) {
            adSlot.load({nonPersonalised: true}).then(setAd, () => setAd(null));
        }
    }, [consent]);

    return consent ? ad : null;
}
