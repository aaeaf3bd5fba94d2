import {useLocalSearchParams} from "expo-router";
import ReportCardForm from "@/components/reportCard/ReportCardForm";

export default function ReportCard() {
    const {yearId, semesterId} = useLocalSearchParams();
    return <ReportCardForm yearId={yearId} semesterId={semesterId} />;
}
