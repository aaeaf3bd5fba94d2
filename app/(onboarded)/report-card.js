import {useLocalSearchParams} from "expo-router";
import ReportCardForm from "@/components/reportCard/ReportCardForm";

export default function ReportCard() {
    return <ReportCardForm yearId={useLocalSearchParams().yearId} />;
}
