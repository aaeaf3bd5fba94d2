import {useLocalSearchParams} from "expo-router";
import SubjectForm from "@/components/grades/SubjectForm";
import Missing from "@/components/ui/Missing";
import {findSubject} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function EditSubject() {
    const years = useYears();
    const place = findSubject(years, useLocalSearchParams().id);
    return place ? <SubjectForm {...place} /> : <Missing what="subject" />;
}
