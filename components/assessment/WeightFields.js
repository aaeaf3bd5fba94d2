import {zipObject} from "es-toolkit/array";
import {useEffect} from "react";
import {useFormContext, useFormState, useWatch} from "react-hook-form";
import {StyleSheet, View} from "react-native";
import FormText from "@/components/forms/FormText";
import {useReveal} from "@/components/hooks/useReveal";
import {space} from "@/components/theme";
import {isBlank} from "@/lib/common/typed";
import {UNCHOSEN} from "@/lib/gradebook/defaults";
import {WEIGHTING_FIELDS} from "@/lib/schemas/assessment";
import {markSchema} from "@/lib/schemas/mark";
import {previewWeighting} from "@/lib/schemas/weightingPreview";
import {useGrading} from "@/store/state";
import CategoryChoice from "./CategoryChoice";
import CountsFields from "./CountsFields";
import RoomOffers from "./RoomOffers";

const WATCHED = ["id", ...WEIGHTING_FIELDS];

/** All that decides what an assessment counts for, with the share that it will have. */
export default function WeightFields({subject, assessment}) {
    const {maxMark} = useGrading();
    const {setValue} = useFormContext();
    const {errors, dirtyFields} = useFormState({name: "weight"});
    const typed = zipObject(WATCHED, useWatch({name: WATCHED}));
    const outOf = useWatch({
        name: ["mark", "outOf"],
        compute: ([mark, total]) => markSchema(maxMark, assessment).safeParse({mark, outOf: total}).data?.outOf ?? null,
    });
    const isAtIssue = Boolean(errors.weight || dirtyFields.weight);
    // A suggested weight is no problem while the mark may yet go to a pending assessment.
    const waits = typed.id === UNCHOSEN && !isBlank(typed.weight) && !isAtIssue;
    const {hint, offers = []} = waits ? {} : previewWeighting(subject, assessment, {...typed, outOf}, maxMark);
    const hasCategories = subject.categories.length > 0;

    // The offers lie under the field, where the keyboard would hide them.
    const [frame, reveal] = useReveal();
    const isBlocked = offers.length > 0 && isAtIssue;
    useEffect(() => (isBlocked ? reveal() : undefined), [isBlocked, reveal]);

    return (
        <>
            {hasCategories ? <CategoryChoice subject={subject} /> : null}
            <View {...frame} style={styles.fields}>
                <FormText
                    name="weight"
                    label="Weight (%)"
                    placeholder="Only if you know it"
                    hint={hint}
                    numeric
                    onTyped={(text) => !isBlank(text) && setValue("categoryId", null)}
                />
                {isBlank(typed.weight) ? (
                    <CountsFields offersCategory={!hasCategories}>
                        <CategoryChoice subject={subject} />
                    </CountsFields>
                ) : null}
                {offers.length > 0 ? <RoomOffers offers={offers} /> : null}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fields: {gap: space.normal},
});
