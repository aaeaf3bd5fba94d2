/** Props that make typing replace a field's text. */
export const selectOnFocus = (onFocus) => ({selectTextOnFocus: true, onFocus});
