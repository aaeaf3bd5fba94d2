import YearForm from "../../components/grades/YearForm";
import {saveYear} from "../../store/gradebook";
import {useBook} from "../../store/useScreenState";

export default function CreateYear() {
    return <YearForm years={useBook().years} onSave={saveYear} />;
}
