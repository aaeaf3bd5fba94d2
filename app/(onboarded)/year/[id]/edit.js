import {useLocalSearchParams} from "expo-router";
import YearForm from "@/components/schoolYear/YearForm";
import Missing from "@/components/ui/Missing";
import {findYear} from "@/lib/gradebook/lookup";
import {saveYear} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function EditYear() {
    const {years} = useBook();
    const year = findYear(years, useLocalSearchParams().id);
    return year ? <YearForm years={years} year={year} onSave={saveYear} /> : <Missing what="year" />;
}
