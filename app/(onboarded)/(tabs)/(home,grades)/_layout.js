import {Stack} from "expo-router";
import {stackOptions} from "@/components/navigation/stackOptions";

// Home and Grades each have their own stack of these screens, so Back returns to where the student came from.
export const unstable_settings = {home: {anchor: "index"}, grades: {anchor: "grades"}};

const TITLES = {
    index: "Home",
    grades: "Grades",
    "year/[id]/index": "Year",
    "semester/[id]/index": "Semester",
    "subject/[id]/index": "Subject",
    performance: "Performance",
};

export default function GradesLayout() {
    return <Stack screenOptions={({route}) => ({...stackOptions, title: TITLES[route.name]})} />;
}
