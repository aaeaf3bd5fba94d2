import {useState} from "react";
import Button from "@/components/inputs/Button";
import {hideToast} from "@/components/overlays/overlays";
import {tryWrite} from "@/components/overlays/tryWrite";

/** While `work(showStep)` runs, the button takes no taps, and reads `busyLabel` or the step that was last shown. */
export default function BusyButton({as: Control = Button, label, busyLabel, verb, work, ...props}) {
    const [step, setStep] = useState(null);
    const busy = step !== null;

    async function handlePress() {
        // What was said of the last try does not hold for this one.
        hideToast();
        setStep(busyLabel);
        await tryWrite(() => work(setStep), verb);
        setStep(null);
    }

    return <Control {...props} label={step ?? label} aria-busy={busy} disabled={busy} onPress={handlePress} />;
}
