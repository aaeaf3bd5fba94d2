// The package's index would load every chart type that it has.
export {Bar} from "victory-native/lib/components/victory-primitives/bar";
export {Curve} from "victory-native/lib/components/victory-primitives/curve";
export {LineSegment} from "victory-native/lib/components/victory-primitives/line-segment";
export {Point} from "victory-native/lib/components/victory-primitives/point";
