import {openRepository} from "../database/open";
import {useApp} from "./state";

export async function start() {
    try {
        const repository = await openRepository();
        useApp.setState({repository, book: await repository.loadGradebook()});
    } catch (error) {
        useApp.setState({problem: ["newer", "in-use"].includes(error.kind) ? error.kind : "unreadable"});
    }
}
