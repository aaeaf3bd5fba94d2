import Missing from "./Missing";
import ReadFailure from "./ReadFailure";

/** Shows `children(data)` once a record has been read. `data` is undefined until then, and null if there is none. */
export default function StoredRecord({what, data, failed, children}) {
    if (failed) {
        return <ReadFailure what={what} />;
    }
    if (data === undefined) {
        return null;
    }
    return data ? children(data) : <Missing what={what} />;
}
