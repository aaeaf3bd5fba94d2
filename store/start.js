import {once} from "es-toolkit/function";
import pLimit from "p-limit";
import {openConnection, problemOf} from "@/database/open";
import {prepareConnection} from "@/database/prepare";
import {createRepository, loadLists} from "@/database/repository";
import {recentFrom} from "@/lib/plan/sessions";
import {syncReminders} from "./reminders";
import {useApp} from "./state";

const inTurn = pLimit(1);

// Reminders follow the sessions, whatever read or changed them.
useApp.subscribe(({book, sessions}, before) => book && sessions !== before.sessions && syncReminders());

// On Android a second open shares the first one's native database, which closes when either handle is collected.
async function connect() {
    const connection = useApp.getState().connection ?? (await openConnection());
    useApp.setState({connection});
    return connection;
}

/** Reads the records into memory, unless they have been read. After a failure it can be called again. */
export const start = () =>
    inTurn(async () => {
        if (useApp.getState().book) {
            return;
        }
        try {
            const connection = await connect();
            await prepareConnection(connection);
            const repository = createRepository(connection);
            const book = await repository.loadGradebook();
            const lists = await repository.read(loadLists, recentFrom(new Date()));
            useApp.setState({repository, book, ...lists, problem: null});
        } catch (error) {
            useApp.setState({problem: problemOf(error)});
        }
    });

/** For whichever module runs first. A browser would answer a second failed try with another error. */
export const launch = once(start);
