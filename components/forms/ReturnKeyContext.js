import {createContext} from "react";

/**
 * What the return key can reach: the form's text `inputs` by name, and its `submit`. react-hook-form's own setFocus
 * waits for a timer, so quick typing would land in the wrong field.
 */
export const ReturnKeyContext = createContext(null);
