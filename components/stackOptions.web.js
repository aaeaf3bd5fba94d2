import IconButton from "./inputs/IconButton";
import {goBack} from "./navigation";
import {colours, headerOptions} from "./theme";

// The browser's stock back arrow is too small for a thumb, and is an image that has to be fetched.
export const stackOptions = {
    ...headerOptions,
    headerLeft: ({canGoBack}) =>
        canGoBack ? <IconButton icon="arrow-back" label="Back" colour={colours.onPrimary} onPress={goBack} /> : null,
};
