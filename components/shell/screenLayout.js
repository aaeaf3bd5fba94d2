import {resetOtherTabs} from "@/components/navigation/openScreens";
import ErrorBoundary from "@/components/ui/ErrorBoundary";
import {useApp} from "@/store/state";

// Outside React, so that the screens close before they would be drawn with the new records.
useApp.subscribe(({edition}, before) => edition > before.edition && resetOtherTabs());

/** For every navigator behind first run, so that a screen that throws fails alone. */
export const screenLayout = ({children}) => <ErrorBoundary>{children}</ErrorBoundary>;
