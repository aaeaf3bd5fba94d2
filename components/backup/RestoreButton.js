import BusyButton from "./BusyButton";

const restore = (showStep) => require("./flows").restore(showStep);

export default function RestoreButton() {
    return <BusyButton label="Restore a backup" busyLabel="Opening…" verb="restore" work={restore} />;
}
