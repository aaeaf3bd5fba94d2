import {headerOptions} from "@/components/theme";

// No `freezeOnBlur`, here or on the tabs: when updates reach several frozen screens, React 19.2 can retry them
// without end, which keeps the processor busy.
export const stackOptions = {...headerOptions, headerBackButtonDisplayMode: "minimal"};
