import Button from "@/components/inputs/Button";
import {goTo} from "@/components/navigation/go";
import EmptyState from "@/components/ui/EmptyState";

export default function NeedsSubjects({text}) {
    return (
        <EmptyState icon="school-outline" title="Add a subject first" text={text}>
            <Button label="Add a subject" onPress={goTo("/subject/create")} />
        </EmptyState>
    );
}
