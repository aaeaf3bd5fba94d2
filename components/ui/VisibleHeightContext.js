import {createContext} from "react";

/** How much of a KeyboardScroll shows between the header and its footer or the keyboard. */
export const VisibleHeightContext = createContext(0);
