import {useIsCovered} from "@/components/navigation/useIsCovered";
import ErrorBoundary from "@/components/ui/ErrorBoundary";
import {ScreenStore, useFreezableStore} from "@/store/screenState";

/**
 * A screen that throws fails alone, and one that is covered is not drawn again until it is uncovered. This takes the
 * place of `freezeOnBlur`, with which React 19 can retry three frozen screens without end (React issue 37556).
 */
export default function ScreenFrame({children}) {
    return (
        <ScreenStore value={useFreezableStore(useIsCovered())}>
            <ErrorBoundary>{children}</ErrorBoundary>
        </ScreenStore>
    );
}
