export const SNAP_UNITS = 1e8;
export const NO_FIGURE = "–";

const toUnits = (value) => Math.round(value * SNAP_UNITS);

/** Drops floating-point noise by keeping 8 decimals: 20.1 + 44.2 + 35.7 → 100. Comes before any comparison. */
export function snap(value) {
    return toUnits(value) / SNAP_UNITS + 0;
}

const rounder =
    (toInteger) =>
    (value, step = 0.01) =>
        snap(toInteger(toUnits(value) / toUnits(step)) * step);

export const roundHalfUp = rounder(Math.round);
export const roundUp = rounder(Math.ceil);
export const roundDown = rounder(Math.floor);

/** A figure as it is shown: 77.675 → "77.68". */
export function formatFigure(value, round = roundHalfUp) {
    return value === null ? NO_FIGURE : round(value).toFixed(2);
}

/** A target or a goal, which a change of scale can give many decimals: 13.3333334 → 13.33. None stays none. */
export const roundShort = (value) => value && roundHalfUp(value);
export const formatShort = (value) => formatPlain(roundShort(value));

/** A number as it was typed, never with an exponent: 85.5 → "85.5", null → "". */
export function formatPlain(value) {
    return value === null ? "" : value.toFixed(8).replace(/\.?0+$/, "");
}
