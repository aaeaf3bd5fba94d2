import {useLocalSearchParams} from "expo-router";
import SubjectForm from "@/components/grades/SubjectForm";
import Missing from "@/components/ui/Missing";
import {findSubject} from "@/lib/gradebook/lookup";
import {saveSubject} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function EditSubject() {
    const {years, settings} = useBook();
    const place = findSubject(years, useLocalSearchParams().id);
    return place ? (
        <SubjectForm {...place} maxMark={settings.maxMark} onSave={saveSubject} />
    ) : (
        <Missing what="subject" />
    );
}
