/** The value of one field, or the first message. */
export function outcome(schema, valid, field, typed) {
    const {data, error} = schema.safeParse({...valid, [field]: typed});
    return error ? error.issues[0].message : data[field];
}
