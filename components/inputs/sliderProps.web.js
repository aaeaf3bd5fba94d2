// The browser's slider misses its own position if it is redrawn while it is measured, and then reads taps too far to
// the right. A resize makes it measure again.
export const sliderProps = {onSlidingStart: () => window.dispatchEvent(new Event("resize"))};
