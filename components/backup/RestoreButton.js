import BusyButton from "./BusyButton";
import {restore} from "./flows";

export default function RestoreButton() {
    return <BusyButton label="Restore a backup" busyLabel="Opening…" verb="restore" work={restore} />;
}
