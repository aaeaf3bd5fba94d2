import {colours} from "@/components/theme";

export const CHART_STYLES = {
    grid: {stroke: colours.grid, strokeWidth: 1},
    cursor: {stroke: colours.text, strokeWidth: 1},
    line: {stroke: colours.accent, strokeWidth: 2.5, strokeLinejoin: "round"},
    dot: {fill: colours.accent},
    unfinished: {fill: colours.surface, stroke: colours.accent, strokeWidth: 2},
    apart: {fill: colours.surface, stroke: colours.outline, strokeWidth: 2},
    range: {stroke: colours.secondary, strokeWidth: 18},
    fan: {fill: colours.secondary},
    // On its last day, a semester's fan has no width of its own.
    closedFan: {stroke: colours.secondary, strokeWidth: 8, strokeLinejoin: "bevel"},
    trend: {stroke: colours.outline, strokeWidth: 1},
    // Keeps the trend from filling the gaps between the dashes.
    gaps: {stroke: colours.ground, strokeWidth: 3},
    dashed: {stroke: colours.accent, strokeWidth: 2.5, strokeDasharray: "6 5"},
    predicted: {stroke: colours.accent, strokeWidth: 2, strokeDasharray: "3.5 2", fill: colours.surface},
    supposed: {fill: colours.whatIf},
    bar: {fill: colours.bar, stroke: "none"},
};
