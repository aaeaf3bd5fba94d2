import {createContext} from "react";

/** A ref to the form's submit function, for the last field's return key. */
export const SubmitContext = createContext(null);
