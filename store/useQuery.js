import {useEffect, useState} from "react";
import {useApp} from "./state";

/** Reads what a `useQuery` will ask for, so that its screen is complete when it is first drawn. */
export async function answerAhead(repository, method, argument) {
    return {[method]: {data: await repository[method](argument), key: JSON.stringify(argument), count: 0}};
}

/**
 * The answer of the repository's `method`, read again whenever its argument or the `revision` counter changes.
 * Until then, the last answer stays and is `stale`. At first, `data` is undefined.
 */
export function useQuery(method, argument, revision) {
    const repository = useApp((state) => state.repository);
    const count = useApp((state) => state[revision]);
    const key = JSON.stringify(argument);
    const ahead = useApp.getState().answersAhead[method];
    const isAnswered = ahead?.key === key && ahead.count === count;
    const [answer, setAnswer] = useState(isAnswered ? ahead : {});

    useEffect(() => {
        if (isAnswered) {
            return undefined;
        }
        let wanted = true;
        repository[method](JSON.parse(key)).then(
            (data) => wanted && setAnswer({data, key}),
            () => wanted && setAnswer({failed: true, key}),
        );
        return () => {
            wanted = false;
        };
    }, [repository, method, key, count, isAnswered]);

    return {data: answer.data, failed: answer.failed === true, stale: answer.key !== key};
}
