import {Stack} from "expo-router";
import RecordTitle from "@/components/grades/RecordTitle";
import RecordTools from "@/components/grades/RecordTools";
import {stackOptions} from "@/components/navigation/stackOptions";
import {screenLayout} from "@/components/shell/screenLayout";

// Home and Grades each have their own stack of these screens, so Back returns to where the student came from.
export const unstable_settings = {home: {anchor: "index"}, grades: {anchor: "grades"}};

const TITLES = {index: "Home", grades: "Grades", performance: "Performance", "subject/[id]/try": "Try a mark"};

/** A screen without a title shows a year, semester or subject, which its header names. */
function screenOptions({route: {name, params}}) {
    const record = {what: name.split("/")[0], id: params?.id};
    return TITLES[name]
        ? {...stackOptions, title: TITLES[name]}
        : {
              ...stackOptions,
              title: "",
              headerTitle: () => <RecordTitle {...record} />,
              headerRight: () => <RecordTools {...record} />,
          };
}

export default function GradesLayout() {
    return <Stack screenLayout={screenLayout} screenOptions={screenOptions} />;
}
