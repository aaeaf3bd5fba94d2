/** Fills in new suggestions, but leaves alone each field that the student has changed. */
export function suggest(form, suggestions) {
    for (const [name, value] of Object.entries(suggestions)) {
        if (form.getValues(name) === form.formState.defaultValues[name]) {
            form.resetField(name, {defaultValue: value});
        }
    }
}
