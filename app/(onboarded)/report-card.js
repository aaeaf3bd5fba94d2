import {useLocalSearchParams} from "expo-router";
import {showToast} from "@/components/overlays/overlays";
import ReportCardForm from "@/components/reportCard/ReportCardForm";
import {countOf} from "@/lib/common/text";
import {findYear} from "@/lib/gradebook/lookup";
import {saveReportCard} from "@/store/gradebook";
import {useBook} from "@/store/hooks";

export default function ReportCard() {
    const book = useBook();
    const year = findYear(book.years, useLocalSearchParams().yearId);

    async function handleSave(card) {
        await saveReportCard(card);
        showToast(`Saved ${countOf(card.rows.length, "final mark")}.`);
    }

    return <ReportCardForm book={book} yearId={year?.id} onSave={handleSave} />;
}
