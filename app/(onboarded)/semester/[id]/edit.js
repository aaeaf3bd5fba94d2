import {useLocalSearchParams} from "expo-router";
import SemesterForm from "@/components/schoolYear/SemesterForm";
import StillGoingForm from "@/components/schoolYear/StillGoingForm";
import Missing from "@/components/ui/Missing";
import {findSemester} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function EditSemester() {
    const book = useBook();
    const {id, stillGoing} = useLocalSearchParams();
    const place = findSemester(book.years, id);
    const Form = stillGoing ? StillGoingForm : SemesterForm;
    return place ? <Form {...place} /> : <Missing what="semester" />;
}
