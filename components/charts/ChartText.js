import {Text} from "react-native-svg";
import {colours, type} from "@/components/theme";

/** Text in a chart, centred on `y`. It keeps its size, so the words around the chart repeat what it says. */
export default function ChartText({y, fontSize = type.axis.fontSize, ...props}) {
    return <Text y={y + fontSize * 0.35} fontSize={fontSize} fontFamily="sans-serif" fill={colours.quiet} {...props} />;
}
