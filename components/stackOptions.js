import {headerOptions} from "./theme";

export const stackOptions = {...headerOptions, headerBackButtonDisplayMode: "minimal"};
