import {useEffect, useRef} from "react";
import {watch} from "./answers";
import {useApp} from "./state";

/** At first, `data` is undefined. While another query is being read, the last answer stays and is `stale`. */
export function useQuery(query) {
    const answer = useApp((state) => state.answers[query]);
    const last = useRef({});
    last.current = answer ?? last.current;

    useEffect(() => watch(query), [query]);

    return {data: last.current.data, failed: last.current.failed === true, stale: !answer};
}
