// The same marks as on a phone. victory-native's wrappers pass props that React logs as errors in a browser.
export {Bar} from "victory-bar";
export {LineSegment, Point} from "victory-core";
export {Curve} from "victory-line";
