import {useLocalSearchParams} from "expo-router";
import SubjectForm from "@/components/grades/SubjectForm";
import Missing from "@/components/ui/Missing";
import {findSubject} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function EditSubject() {
    const {years} = useBook();
    const place = findSubject(years, useLocalSearchParams().id);
    return place ? <SubjectForm {...place} /> : <Missing what="subject" />;
}
