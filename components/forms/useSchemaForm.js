import {zodResolver} from "@hookform/resolvers/zod";
import {useEffect, useState} from "react";
import {createFormControl} from "react-hook-form";

/**
 * A form for FormScreen, with or without a `schema`. `useForm` is called there and not here, as it draws its component
 * a second time on opening, and every field with it.
 */
export function useSchemaForm(schema, defaultValues) {
    const resolver = schema ? zodResolver(schema) : undefined;
    const [form] = useState(() => createFormControl({resolver, defaultValues}));

    // The library checks only the field that changed, but its error can stand at another one.
    useEffect(() => {
        let hasErrors = false;
        const stopErrors = form.subscribe({
            formState: {errors: true},
            callback: ({errors}) => (hasErrors = Object.keys(errors).length > 0),
        });
        const {unsubscribe} = form.watch((_, {name}) => name && hasErrors && form.trigger());
        return () => {
            stopErrors();
            unsubscribe();
        };
    }, [form]);

    return {...form, resolver};
}
