import {Modal} from "react-native";

/** A Modal holds the keyboard's focus, and closes on Escape. */
export default function SheetLayer({label, onClose, children}) {
    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
