import {Modal} from "react-native";
import TapGuard from "./TapGuard";

/** A Modal holds the keyboard's focus, and closes on Escape. */
export default function SheetLayer({label, onClose, children}) {
    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            <TapGuard>{children}</TapGuard>
        </Modal>
    );
}
