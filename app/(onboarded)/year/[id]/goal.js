import {useLocalSearchParams} from "expo-router";
import GoalForm from "@/components/schoolYear/GoalForm";
import Missing from "@/components/ui/Missing";
import {findYear} from "@/lib/gradebook/lookup";
import {useYears} from "@/store/state";

export default function EditGoal() {
    const year = findYear(useYears(), useLocalSearchParams().id);
    return year ? <GoalForm year={year} /> : <Missing what="year" />;
}
