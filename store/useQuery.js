import {use, useEffect, useState} from "react";
import {ScreenStore} from "./screenState";

/** Reads what a `useQuery` will ask for, so that its screen is complete when it is first drawn. */
export async function answerAhead(repository, method, argument) {
    return {[method]: {data: await repository[method](argument), key: JSON.stringify(argument)}};
}

function answerAtStart(state, method, key, revision) {
    const ahead = state.answersAhead[method];
    return ahead?.key === key && state[revision] === 0 ? ahead : null;
}

/**
 * The answer of the repository's `method`, read again whenever its argument or the `revision` counter changes.
 * Until then, the last answer stays, and is `stale` if it is for another argument. At first, `data` is undefined.
 */
export function useQuery(method, argument, revision) {
    const store = use(ScreenStore);
    const key = JSON.stringify(argument);
    const [answer, setAnswer] = useState(() => answerAtStart(store.getState(), method, key, revision) ?? {});

    useEffect(() => {
        let latest = null;
        function read({repository}) {
            const reading = repository[method](JSON.parse(key));
            latest = reading;
            reading.then(
                (data) => latest === reading && setAnswer({data, key}),
                () => latest === reading && setAnswer({failed: true, key}),
            );
        }

        const ahead = answerAtStart(store.getState(), method, key, revision);
        if (ahead) {
            setAnswer(ahead);
        } else {
            read(store.getState());
        }
        const unsubscribe = store.subscribe((state, before) => state[revision] !== before[revision] && read(state));
        return () => {
            latest = null;
            unsubscribe();
        };
    }, [store, method, key, revision]);

    return {data: answer.data, failed: answer.failed === true, stale: answer.key !== key};
}
