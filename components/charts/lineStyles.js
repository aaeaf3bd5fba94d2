import {colours} from "@/components/theme";

export const LINE_STYLES = {
    grid: {stroke: colours.grid, strokeWidth: 1},
    line: {stroke: colours.accent, strokeWidth: 2.5, strokeLinejoin: "round"},
    dot: {fill: colours.accent},
    unfinished: {fill: colours.surface, stroke: colours.accent, strokeWidth: 2},
    cursor: {stroke: colours.text, strokeWidth: 1},
};
