import {formatPlain, snap} from "@/lib/common/numbers";
import {isBlank, readNumber} from "@/lib/common/typed";

/** A what-if's typed `text` as a `value` from `min` to `max`, or null with an `error` if it is not one. */
export function readSupposed(label, text, {min, max}) {
    const value = readNumber(text)?.value;
    if (value >= min && value <= max) {
        return {value: snap(value), error: null};
    }
    return {
        value: null,
        error: isBlank(text) ? null : `${label} must be a number from ${formatPlain(min)} to ${formatPlain(max)}.`,
    };
}
