import {StyleSheet, View} from "react-native";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import DateField from "@/components/inputs/DateField";
import {space} from "@/components/theme";
import {today} from "@/lib/common/dates";
import {formatPlain} from "@/lib/common/numbers";
import {suggestAssessment} from "@/lib/gradebook/defaults";
import {assessmentSchema} from "@/lib/schemas/assessment";
import {useSettings} from "@/store/state";
import {saveWithUndo} from "./saveWithUndo";
import WeightFields from "./WeightFields";

function typedValues({name, weight, mark, outOf, counts, categoryId, date}, maxMark) {
    return {
        name,
        date,
        categoryId,
        mark: formatPlain(mark),
        outOf: formatPlain(outOf ?? maxMark),
        weight: formatPlain(weight),
        counts: formatPlain(counts),
        newCategory: {name: "", weight: ""},
        shareWeights: false,
    };
}

/** `children` go above the fields. `typedMark` is what was typed before the form changed to this assessment. */
export default function AssessmentForm({subject, assessment, typedMark, children}) {
    const {maxMark} = useSettings();
    const values = typedValues(assessment ?? suggestAssessment(subject, today()), maxMark);
    const form = useSchemaForm(assessmentSchema(subject, assessment, maxMark), {
        ...values,
        mark: typedMark || values.mark,
    });

    return (
        <FormScreen
            form={form}
            question={`What did you get in ${subject.name}?`}
            onSave={(saved) => saveWithUndo({...saved, id: assessment?.id, subjectId: subject.id})}
            onDelete={assessment && (() => confirmDelete("assessments", assessment))}
        >
            {children}
            <View style={styles.mark}>
                <FormText
                    name="mark"
                    label="Mark"
                    hint="Empty if still to come."
                    numeric
                    autoFocus
                    style={styles.wide}
                />
                <FormText name="outOf" label="Out of" numeric style={styles.narrow} />
            </View>
            <FormText name="name" label="Name" replacing={!assessment} next="weight" />
            <WeightFields subject={subject} assessment={assessment} />
            <FormField as={DateField} name="date" label="Date" />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    mark: {flexDirection: "row", gap: space.small},
    wide: {flex: 2},
    narrow: {flex: 1},
});
