import {useLocalSearchParams} from "expo-router";
import GoalForm from "@/components/schoolYear/GoalForm";
import Missing from "@/components/ui/Missing";
import {findYear} from "@/lib/gradebook/lookup";
import {useBook} from "@/store/state";

export default function EditGoal() {
    const year = findYear(useBook().years, useLocalSearchParams().id);
    return year ? <GoalForm year={year} /> : <Missing what="year" />;
}
