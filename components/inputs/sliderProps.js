export const sliderProps = {tapToSeek: true};
