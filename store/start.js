import pLimit from "p-limit";
import {openConnection, problemOf} from "@/database/open";
import {prepareConnection} from "@/database/prepare";
import {createRepository} from "@/database/repository";
import {syncReminders} from "./reminders";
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
            useApp.setState({repository, book: await repository.loadGradebook(), problem: null});
            syncReminders();
        } catch (error) {
            useApp.setState({problem: problemOf(error)});
        }
    });
