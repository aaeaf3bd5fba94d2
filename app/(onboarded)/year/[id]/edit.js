import {useLocalSearchParams} from "expo-router";
import YearForm from "@/components/schoolYear/YearForm";
import Missing from "@/components/ui/Missing";
import {findYear} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function EditYear() {
    const years = useYears();
    const year = findYear(years, useLocalSearchParams().id);
    return year ? <YearForm year={year} /> : <Missing what="year" />;
}
