import Select from "@/components/inputs/Select";
import {semesterChoices} from "@/lib/gradebook/lookup";

/** One quiet line that names a semester, and opens a list of the `places`. */
export default function SemesterPicker({label = "Semester", places, ...props}) {
    return <Select quiet label={label} options={semesterChoices(places)} {...props} />;
}
