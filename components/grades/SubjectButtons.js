import Button from "@/components/inputs/Button";
import CopySubjectsButton from "@/components/schoolYear/CopySubjectsButton";
import {copySource} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";
import {goToCreate} from "./goToCreate";

/** The ways to give a semester subjects. Copying comes first for an empty one, and afterwards only if it `alwaysCopies`. */
export default function SubjectButtons({semester: {id, subjects}, alwaysCopies}) {
    const canCopy = copySource(useBook().years, id) !== undefined;
    const copiesFirst = canCopy && subjects.length === 0;

    return (
        <>
            {copiesFirst ? <CopySubjectsButton semesterId={id} /> : null}
            <Button
                secondary={copiesFirst}
                label="Add a subject"
                onPress={goToCreate(`/subject/create?semesterId=${id}`, "subjects", subjects)}
            />
            {canCopy && !copiesFirst && alwaysCopies ? <CopySubjectsButton semesterId={id} secondary /> : null}
        </>
    );
}
