import {useWindowDimensions} from "react-native";

/** A width for text, grown with the phone's text size. */
export const useScaledWidth = (width) => width * useWindowDimensions().fontScale;
