import ScreenFrame from "./ScreenFrame";

/** For every navigator behind first run. */
export const screenLayout = ({children}) => <ScreenFrame>{children}</ScreenFrame>;
