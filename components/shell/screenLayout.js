import ErrorBoundary from "@/components/ui/ErrorBoundary";

/** For every navigator behind first run, so that a screen that throws fails alone. */
export const screenLayout = ({children}) => <ErrorBoundary>{children}</ErrorBoundary>;
