import {uniq} from "es-toolkit/array";
import {pick} from "es-toolkit/object";
import {useApp} from "./state";

/** A call of the repository, as text. It is read again after each write on its `topic`: "sessions", "notes" or none. */
export const queryOf = (method, argument, topic) => JSON.stringify({method, argument, topic});

// A query is here once for each component that shows it.
const watched = [];

/** Gives {data} or {failed} for each query. */
export async function readAnswers(repository, queries) {
    const answers = {};
    for (const query of queries) {
        const {method, argument} = JSON.parse(query);
        answers[query] = await repository[method](argument).then(
            (data) => ({data}),
            () => ({failed: true}),
        );
    }
    return answers;
}

/** An answer that nothing shows is dropped, as nothing would renew it. */
function publish(fresh, changes) {
    useApp.setState(({answers}) => ({...changes, answers: pick({...answers, ...fresh}, watched)}));
}

/** Keeps the query's answer in the state, until the function that it gives is called. */
export function watch(query) {
    const {repository, answers} = useApp.getState();
    watched.push(query);
    if (!answers[query]) {
        readAnswers(repository, [query]).then(publish);
    }
    return () => {
        watched.splice(watched.indexOf(query), 1);
        publish({});
    };
}

/** The `changes` to the state arrive with the new answers, so no screen shows one without the other. */
export async function renewAnswers(topics, changes) {
    const outdated = uniq(watched).filter((query) => topics.includes(JSON.parse(query).topic));
    publish(await readAnswers(useApp.getState().repository, outdated), changes);
}
