import {snap} from "../common/numbers.js";

/** Σ(value·weight) / Σ(weight) over the entries that have a value: 80 (40) and 90 (60) → 86. */
export function weightedMean(entries, valueOf, weightOf) {
    let total = 0;
    let weight = 0;
    for (const entry of entries) {
        const value = valueOf(entry);
        if (value !== null) {
            total += value * weightOf(entry);
            weight += weightOf(entry);
        }
    }
    return {mean: weight > 0 ? total / weight : null, total, weight: snap(weight)};
}
