import {enableScreens} from "react-native-screens";
import IconButton from "@/components/inputs/IconButton";
import {colours, headerOptions} from "@/components/theme";
import {goBack} from "./go";

// On by default only on phones. It takes covered tabs out of the keyboard's reach.
enableScreens();

// The browser's stock back arrow is too small for a thumb, and is an image that has to be fetched.
export const stackOptions = {
    ...headerOptions,
    headerLeft: ({canGoBack}) =>
        canGoBack ? <IconButton icon="arrow-back" label="Back" colour={colours.onPrimary} onPress={goBack} /> : null,
};
