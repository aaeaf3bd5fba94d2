import ScreenFrame from "./ScreenFrame";

/** For every navigator. */
export const screenLayout = ({children}) => <ScreenFrame>{children}</ScreenFrame>;
