// On an iPhone, `selectTextOnFocus` works only in the `focus` command, which `autoFocus` does not go through.
export const selectOnFocus = (onFocus, text) => ({
    selectTextOnFocus: true,
    onFocus(event) {
        event.currentTarget.setSelection(0, text.length);
        onFocus();
    },
});
