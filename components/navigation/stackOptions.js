import {headerOptions} from "@/components/theme";

export const stackOptions = {...headerOptions, headerBackButtonDisplayMode: "minimal"};
