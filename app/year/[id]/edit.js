import {useLocalSearchParams} from "expo-router";
import YearForm from "../../../components/grades/YearForm";
import Missing from "../../../components/Missing";
import {findYear} from "../../../lib/gradebook/lookup";
import {saveYear} from "../../../store/gradebook";
import {useBook} from "../../../store/useScreenState";

export default function EditYear() {
    const {years} = useBook();
    const year = findYear(years, useLocalSearchParams().id);
    return year ? <YearForm years={years} year={year} onSave={saveYear} /> : <Missing what="year" />;
}
