import {once} from "es-toolkit/function";
import pLimit from "p-limit";
import {openConnection, problemOf} from "@/database/open";
import {prepareConnection} from "@/database/prepare";
import {createRepository} from "@/database/repository";
import {readAnswers} from "./answers";
import {syncReminders} from "./reminders";
import {upcomingQuery} from "./sessions";
import {useApp} from "./state";

const inTurn = pLimit(1);

// On Android a second open shares the first one's native database, which closes when either handle is collected.
async function connect() {
    const connection = useApp.getState().connection ?? (await openConnection());
    useApp.setState({connection});
    return connection;
}

/** Reads the gradebook, unless it has been read. After a failure it can be called again. */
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
            // A session that came later would push Home's subjects down under a finger.
            const answers = await readAnswers(repository, [upcomingQuery(new Date())]);
            useApp.setState({repository, book, answers, problem: null});
            syncReminders();
        } catch (error) {
            useApp.setState({problem: problemOf(error)});
        }
    });

/** For whichever module runs first. A browser would answer a second failed try with another error. */
export const launch = once(start);
