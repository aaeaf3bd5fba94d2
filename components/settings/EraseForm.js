import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import AppText from "@/components/ui/AppText";
import {ERASE_WORD, eraseSchema} from "@/lib/schemas/erase";
import {eraseAll} from "@/store/gradebook";

export default function EraseForm() {
    const form = useSchemaForm(eraseSchema, {word: ""});
    return (
        <FormScreen
            form={form}
            question="Do you want to erase everything?"
            saveLabel="Erase everything"
            destructive
            verb="erase"
            replacesScreen
            onSave={eraseAll}
        >
            <AppText>
                This deletes all your years, marks, study sessions, reminders, notes and settings. You cannot undo it.
            </AppText>
            <FormText
                name="word"
                label={`Type ${ERASE_WORD} to confirm`}
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </FormScreen>
    );
}
