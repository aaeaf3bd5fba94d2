import Button from "@/components/inputs/Button";
import FailureScreen from "@/components/ui/FailureScreen";
import {retryStart} from "@/store/retryStart";
import {useApp} from "@/store/state";

const MESSAGES = {
    "in-use": {
        title: "Already open in another tab",
        text: "Your marks can be open in only one tab at a time. Close the other tab, then try again.",
    },
    newer: {
        title: "This app needs an update",
        text: "Your marks were saved by a newer version of the app. They have not been changed. Update the app to open them.",
    },
    unreadable: {
        title: "Your marks could not be opened",
        text: "The app’s database cannot be read, and has not been changed. Check that the device has free space, then try again.",
    },
};

export default function StartFailure() {
    const problem = useApp((state) => state.problem);
    return (
        <FailureScreen {...MESSAGES[problem]}>
            <Button label="Try again" onPress={retryStart} />
        </FailureScreen>
    );
}
