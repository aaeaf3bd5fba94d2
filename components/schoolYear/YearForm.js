import {useWatch} from "react-hook-form";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import {useSuggestions} from "@/components/forms/useSuggestions";
import {today} from "@/lib/common/dates";
import {without} from "@/lib/gradebook/edits";
import {yearSchema} from "@/lib/schemas/schoolYear";
import {orderForName, yearsMovedByName} from "@/lib/schoolYear/names";
import {suggestYearName} from "@/lib/schoolYear/suggestions";
import {saveYear} from "@/store/gradebook";
import {useYears} from "@/store/state";
import PositionField from "./PositionField";

/** The name and the position follow each other until the student sets them. */
export default function YearForm({year}) {
    const years = useYears();
    const others = without(years, year?.id);
    const nameAt = (order) => year?.name ?? suggestYearName(years, order, today());
    const order = year?.order ?? years.length + 1;
    const form = useSchemaForm(yearSchema(years, year), {name: nameAt(order), order});
    const {suggest, settle} = useSuggestions(form);
    const typedName = useWatch({control: form.control, name: "name"});
    const movesDates = year && yearsMovedByName(year.name, typedName) !== 0;

    function handleName(name) {
        settle("name");
        suggest({order: orderForName(others, name, year) ?? order});
    }

    function handlePosition(picked) {
        settle("order");
        suggest({name: nameAt(picked)});
    }

    return (
        <FormScreen
            form={form}
            question={year ? "What should change in this year?" : "Which year do you want to add?"}
            onSave={(values) => saveYear({...values, id: year?.id})}
        >
            <FormText
                name="name"
                label="Name"
                hint={movesDates && "Its semesters’ dates move to that year too."}
                autoFocus
                replacing={!year}
                onTyped={handleName}
            />
            <PositionField what="year" others={others} onPicked={handlePosition} />
        </FormScreen>
    );
}
