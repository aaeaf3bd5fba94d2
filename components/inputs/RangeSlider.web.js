import {colours, touchSize} from "@/components/theme";

const STYLE = {flex: 1, minWidth: 0, height: touchSize, margin: 0, accentColor: colours.accent};

/**
 * The browser's own slider. The library's reads a tap against a size and a position that it measures late and keeps,
 * so an early tap, or one after the page has moved, gives a wrong value. It also takes no arrow keys.
 */
export default function RangeSlider({label, value, onChange, min, max, step}) {
    return (
        <input
            type="range"
            aria-label={label}
            aria-valuenow={value}
            min={min}
            max={max}
            step={step}
            value={value}
            style={STYLE}
            onChange={(event) => onChange(event.target.valueAsNumber)}
        />
    );
}
