import {use} from "react";
import {useFormContext, useWatch} from "react-hook-form";
import FormText from "@/components/forms/FormText";
import {ReturnKeyContext} from "@/components/forms/ReturnKeyContext";
import Button from "@/components/inputs/Button";
import Notice from "@/components/ui/Notice";
import {isBlank} from "@/lib/common/typed";
import {canShareWeights} from "@/lib/gradebook/assessmentEdits";
import {shareText} from "@/lib/grades/weightWording";
import {tryWeighting, weightingSchema} from "@/lib/schemas/assessment";
import {useSettings} from "@/store/state";
import CategoryChoice from "./CategoryChoice";
import CountsFields from "./CountsFields";

const WATCHED = ["weight", "counts", "categoryId", "newCategory", "shareWeights"];

/** All that decides what an assessment counts for, with the share that it will have. */
export default function WeightFields({subject, assessment}) {
    const {maxMark} = useSettings();
    const {setValue} = useFormContext();
    const {submit} = use(ReturnKeyContext);
    const typed = Object.fromEntries(useWatch({name: WATCHED}).map((value, index) => [WATCHED[index], value]));
    const {data: weighting} = weightingSchema(subject, assessment).safeParse(typed);
    const draft = weighting && tryWeighting(subject, assessment, weighting);
    const doesNotFit = draft?.problem && draft.field === "weight";
    const describe = (tried) => (tried && !tried.problem ? shareText(tried.subject, tried.assessment, maxMark) : null);
    const withRoom =
        doesNotFit &&
        !assessment &&
        canShareWeights(subject) &&
        describe(tryWeighting(subject, null, {shareWeights: true}));
    const hasCategories = subject.categories.length > 0;

    function handleMakeRoom() {
        setValue("weight", "");
        setValue("shareWeights", true);
        submit();
    }

    return (
        <>
            {hasCategories ? <CategoryChoice subject={subject} /> : null}
            {withRoom ? (
                <Notice
                    text={`This weight does not fit, but your earlier marks can make room, and their average stays the same. ${withRoom}`}
                >
                    <Button secondary label="Count it like the others" onPress={handleMakeRoom} />
                </Notice>
            ) : null}
            <FormText
                name="weight"
                label="Weight (%)"
                placeholder="Only if you know it"
                hint={doesNotFit ? draft.problem : describe(draft)}
                numeric
                onTyped={(text) => !isBlank(text) && setValue("categoryId", null)}
            />
            {isBlank(typed.weight) ? (
                <CountsFields offersCategory={!hasCategories}>
                    <CategoryChoice subject={subject} />
                </CountsFields>
            ) : null}
        </>
    );
}
