import {Component} from "react";
import Button from "@/components/inputs/Button";
import {resetToHome} from "@/components/navigation/openScreens";
import {closeOverlays} from "@/components/overlays/overlays";
import FailureScreen from "./FailureScreen";

function startAgain() {
    closeOverlays();
    resetToHome();
}

/** Takes the place of children that throw while drawing. React offers this only to a class. */
export default class ErrorBoundary extends Component {
    state = {failed: false};

    static getDerivedStateFromError() {
        return {failed: true};
    }

    render() {
        return this.state.failed ? (
            <FailureScreen title="This screen could not be shown" text="Everything that you have saved is safe.">
                <Button label="Go to Home" onPress={startAgain} />
            </FailureScreen>
        ) : (
            this.props.children
        );
    }
}
