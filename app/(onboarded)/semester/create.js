import {useLocalSearchParams} from "expo-router";
import SemesterForm from "@/components/schoolYear/SemesterForm";
import Missing from "@/components/ui/Missing";
import {findYear} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function CreateSemester() {
    const book = useBook();
    const year = findYear(book.years, useLocalSearchParams().yearId);
    return year ? <SemesterForm year={year} /> : <Missing what="year" />;
}
