import {useState} from "react";
import {useWindowDimensions} from "react-native";
import {columnWidth, space} from "@/components/theme";

/** Starts from the page's width less its `inset`, so that a chart is there on the first frame, and then follows its own layout. */
export function useChartWidth(inset = 0) {
    const window = useWindowDimensions();
    const [width, setWidth] = useState(Math.min(window.width, columnWidth) - 2 * space.normal - inset);
    // A hidden screen lays out at 0.
    const onLayout = ({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width);
    return [width, onLayout];
}
