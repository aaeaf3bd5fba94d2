import {colours} from "@/components/theme";

export const PREDICTION_STYLES = {
    range: {stroke: colours.secondary, strokeWidth: 18},
    outlook: {stroke: colours.secondary, strokeWidth: 8},
    trend: {stroke: colours.outline, strokeWidth: 1},
    // Keeps the trend from filling the gaps between the dashes.
    gaps: {stroke: colours.ground, strokeWidth: 3},
    dashed: {stroke: colours.accent, strokeWidth: 2.5, strokeDasharray: "6 5"},
    predicted: {stroke: colours.accent, strokeWidth: 2, strokeDasharray: "3.5 2", fill: colours.surface},
    supposed: {fill: colours.whatIf},
};
