import {useLocalSearchParams} from "expo-router";
import SubjectForm from "@/components/grades/SubjectForm";
import Missing from "@/components/ui/Missing";
import {findSemester} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function CreateSubject() {
    const {years, settings} = useBook();
    const {semesterId = settings.currentSemesterId} = useLocalSearchParams();
    const place = findSemester(years, semesterId);
    if (semesterId && !place) {
        return <Missing what="semester" />;
    }
    return <SubjectForm semester={place?.semester} />;
}
