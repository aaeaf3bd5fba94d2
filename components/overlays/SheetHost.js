import ActionSheet from "./ActionSheet";
import {showSheet, useOverlays} from "./overlays";

export default function SheetHost() {
    const sheet = useOverlays((state) => state.sheet);
    return sheet ? <ActionSheet {...sheet} onClosed={() => showSheet(null)} /> : null;
}
