import {useEffect, useState} from "react";
import {useApp} from "./state";

/**
 * The answer of the repository's `method`, read again whenever its argument or the `revision` counter changes.
 * Until then, the last answer stays and is `stale`. At first, `data` is undefined.
 */
export function useQuery(method, argument, revision) {
    const repository = useApp((state) => state.repository);
    const count = useApp((state) => state[revision]);
    const key = JSON.stringify(argument);
    const [answer, setAnswer] = useState({});

    useEffect(() => {
        let wanted = true;
        repository[method](JSON.parse(key)).then(
            (data) => wanted && setAnswer({data, key}),
            () => wanted && setAnswer({failed: true, key}),
        );
        return () => {
            wanted = false;
        };
    }, [repository, method, key, count]);

    return {data: answer.data, failed: answer.failed === true, stale: answer.key !== key};
}
