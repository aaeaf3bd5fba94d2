import {useLocalSearchParams} from "expo-router";
import SemesterForm from "../../components/grades/SemesterForm";
import Missing from "../../components/Missing";
import {findYear} from "../../lib/gradebook/lookup";
import {saveSemester} from "../../store/gradebook";
import {useBook} from "../../store/useScreenState";

export default function CreateSemester() {
    const book = useBook();
    const year = findYear(book.years, useLocalSearchParams().yearId);
    return year ? <SemesterForm book={book} year={year} onSave={saveSemester} /> : <Missing what="year" />;
}
