import {changedRecords} from "@/lib/gradebook/changes";
import {action, useApp} from "./state";

/** Makes an action from a gradebook edit: it saves the records that changed, shows the result, and gives both gradebooks. */
export function editing(edit, show = (book) => useApp.setState({book})) {
    return action(async ({repository, book, ...context}, values) => {
        const next = edit(book, values, context);
        await repository.saveChanges(changedRecords(book, next));
        await show(next);
        return {before: book, after: next};
    });
}
