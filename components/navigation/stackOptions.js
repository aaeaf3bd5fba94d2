import {headerOptions} from "@/components/theme";

export const stackOptions = {
    ...headerOptions,
    headerBackButtonDisplayMode: "minimal",
    // From iOS 26 a swipe back would start anywhere on the screen, and compete with the sliders.
    fullScreenGestureEnabled: false,
};
