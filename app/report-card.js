import {useLocalSearchParams} from "expo-router";
import {showToast} from "../components/overlays/overlays";
import ReportCardForm from "../components/reportCard/ReportCardForm";
import {findYear} from "../lib/gradebook/lookup";
import {countOf} from "../lib/text";
import {saveReportCard} from "../store/gradebook";
import {useBook} from "../store/useScreenState";

export default function ReportCard() {
    const book = useBook();
    const year = findYear(book.years, useLocalSearchParams().yearId);

    async function handleSave(card) {
        await saveReportCard(card);
        showToast(`Saved ${countOf(card.rows.length, "final mark")}.`);
    }

    return <ReportCardForm book={book} yearId={year?.id} onSave={handleSave} />;
}
