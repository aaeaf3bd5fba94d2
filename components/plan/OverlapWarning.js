import {useEffect, useState} from "react";
import {useWatch} from "react-hook-form";
import {sessionSchema} from "../../lib/schemas/session";
import {overlapText} from "../../lib/sessions";
import Notice from "../Notice";

export default function OverlapWarning({id, findOverlap}) {
    const values = useWatch();
    const [overlap, setOverlap] = useState(null);

    useEffect(() => {
        let wanted = true;
        const {data: session} = sessionSchema.safeParse(values);
        Promise.resolve(session && findOverlap({...session, id}))
            // Saving looks again, and reports a database that fails.
            .catch(() => null)
            .then((found) => wanted && setOverlap(found));
        return () => {
            wanted = false;
        };
    }, [values, id, findOverlap]);

    return overlap ? (
        <Notice testID="overlap" role="alert" text={`${overlapText(overlap)} You can still save it.`} />
    ) : null;
}
