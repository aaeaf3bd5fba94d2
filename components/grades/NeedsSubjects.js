import EmptyState from "../EmptyState";
import Button from "../inputs/Button";
import {goTo} from "../navigation";

export default function NeedsSubjects({text}) {
    return (
        <EmptyState icon="school-outline" title="Add a subject first" text={text}>
            <Button label="Add a subject" onPress={goTo("/subject/create")} />
        </EmptyState>
    );
}
