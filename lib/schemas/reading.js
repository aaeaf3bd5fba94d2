import {z} from "zod";

/**
 * A schema for a form whose fields depend on each other, so that all of its errors show at once. `readValues` gets the
 * typed values, `read(schema, value, ...path)`, which gives undefined after an error, and `complain(message, ...path)`.
 */
export const dependentFields = (readValues) =>
    z.any().transform((typed, context) => {
        const complain = (message, ...path) => message && context.addIssue({code: "custom", message, path});
        function read(schema, value, ...path) {
            const {data, error} = schema.safeParse(value);
            error?.issues.forEach((issue) => complain(issue.message, ...path, ...issue.path));
            return data;
        }
        return readValues(typed, {read, complain});
    });
