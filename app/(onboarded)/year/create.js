import YearForm from "@/components/schoolYear/YearForm";
import {saveYear} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function CreateYear() {
    return <YearForm years={useBook().years} onSave={saveYear} />;
}
