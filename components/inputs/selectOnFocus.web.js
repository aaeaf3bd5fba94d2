// react-native-web selects after a timer, which swallows keys that are typed straight after the return key.
export const selectOnFocus = (onFocus) => ({
    onFocus(event) {
        event.target.select();
        onFocus();
    },
});
