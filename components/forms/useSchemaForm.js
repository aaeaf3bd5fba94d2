import {zodResolver} from "@hookform/resolvers/zod";
import {useForm} from "react-hook-form";

export function useSchemaForm(schema, defaultValues) {
    return useForm({resolver: zodResolver(schema), defaultValues});
}
