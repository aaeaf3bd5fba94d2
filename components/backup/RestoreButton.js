import BusyButton from "./BusyButton";
import {restore} from "./flows";

export default function RestoreButton(props) {
    return <BusyButton {...props} label="Restore a backup" busyLabel="Opening…" verb="restore" work={restore} />;
}
