import {zodResolver} from "@hookform/resolvers/zod";
import {useEffect} from "react";
import {useForm} from "react-hook-form";

export function useSchemaForm(schema, defaultValues) {
    const form = useForm({resolver: zodResolver(schema), defaultValues});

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

    return form;
}
