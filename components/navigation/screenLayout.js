import ErrorBoundary from "@/components/ui/ErrorBoundary";

/** For a navigator: a screen that throws fails alone, under its header and beside the other tabs. */
export const screenLayout = ({children}) => <ErrorBoundary>{children}</ErrorBoundary>;
