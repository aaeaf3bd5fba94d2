import {useState} from "react";
import Button from "@/components/inputs/Button";
import {tryWrite} from "@/components/overlays/tryWrite";

/** While `work(showStep)` runs, the button takes no taps, and reads `busyLabel` or the step that was last shown. */
export default function BusyButton({label, busyLabel, verb, work}) {
    const [step, setStep] = useState(null);
    const busy = step !== null;

    async function handlePress() {
        setStep(busyLabel);
        await tryWrite(() => work(setStep), verb);
        setStep(null);
    }

    return <Button secondary label={step ?? label} aria-busy={busy} disabled={busy} onPress={handlePress} />;
}
