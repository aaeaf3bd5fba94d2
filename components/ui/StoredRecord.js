import Missing from "./Missing";
import ReadFailure from "./ReadFailure";

/** Shows `children(record)` once a query has found its record. */
export default function StoredRecord({what, query, children}) {
    if (query.failed) {
        return <ReadFailure what={what} />;
    }
    if (query.stale) {
        return null;
    }
    return query.data ? children(query.data) : <Missing what={what} />;
}
