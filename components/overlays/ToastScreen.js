import {useState} from "react";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import ToastSlot, {HasSlotContext} from "./ToastSlot";

/** Shows the toast under a screen that has no slot of its own, as the tabs and forms have. */
export default function ToastScreen({children}) {
    const {bottom} = useSafeAreaInsets();
    const [hasSlot, setHasSlot] = useState(false);
    return (
        <>
            <HasSlotContext value={setHasSlot}>{children}</HasSlotContext>
            {hasSlot ? null : <ToastSlot inset={bottom} />}
        </>
    );
}
