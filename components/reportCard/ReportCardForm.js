import {useCallback, useState} from "react";
import {useFieldArray, useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Select from "@/components/inputs/Select";
import {showToast} from "@/components/overlays/overlays";
import AppText from "@/components/ui/AppText";
import {countOf} from "@/lib/common/text";
import {semesterTitle} from "@/lib/gradebook/lookup";
import {isLocked, suggestedPlace} from "@/lib/gradebook/reportCard";
import {BLANK_ROW, reportCardRows} from "@/lib/gradebook/reportCardRows";
import {reportCardSchema} from "@/lib/schemas/reportCard";
import {pastPlaces} from "@/lib/schoolYear/past";
import {saveReportCard} from "@/store/gradebook";
import {useBook} from "@/store/state";
import LockedRow from "./LockedRow";
import ReportCardRow from "./ReportCardRow";

const entryField = (row) => (row.prefilled.name ? "mark" : "name");

function opening(book, yearId) {
    const places = pastPlaces(book, new Date());
    const place = suggestedPlace(places, book.settings.maxMark, yearId);
    return {places, values: {key: place.key, rows: reportCardRows(places, places.indexOf(place))}};
}

export default function ReportCardForm({yearId}) {
    const book = useBook();
    const {maxMark} = book.settings;
    const [{places, values}] = useState(() => opening(book, yearId));
    const form = useSchemaForm(reportCardSchema(places, book.settings), values);
    const {control, getValues} = form;
    const {fields, append, replace} = useFieldArray({control, name: "rows"});
    const indexOf = (key) => places.findIndex((place) => place.key === key);
    const place = places[indexOf(useWatch({control, name: "key"}))];
    const options = places.map((one) => ({
        value: one.key,
        label: `${semesterTitle(one)}${one === places.at(-1) ? " (current)" : ""}`,
    }));

    async function handleSave(card) {
        await saveReportCard(card);
        showToast(`Saved ${countOf(card.rows.length, "final mark")} in ${semesterTitle(place)}.`);
    }

    // There is always one empty row, so the next key never runs out and no tap is needed to add one.
    const addRow = useCallback(() => append(BLANK_ROW, {shouldFocus: false}), [append]);

    return (
        <FormScreen form={form} question="Which semester is it for?" onSave={handleSave}>
            <FormField
                as={Select}
                name="key"
                label="Semester"
                options={options}
                onPicked={(key) => replace(reportCardRows(places, indexOf(key), getValues("rows")))}
            />
            <AppText variant="detail">
                Type each subject’s final mark, out of {maxMark}. Rows without a mark are skipped.
            </AppText>
            {place.semester.subjects.filter(isLocked).map((subject) => (
                <LockedRow key={subject.id} subject={subject} />
            ))}
            {fields.map((row, index) => (
                <ReportCardRow
                    key={row.id}
                    index={index}
                    focus={index === 0 ? entryField(row) : null}
                    next={fields[index + 1] && `rows.${index + 1}.${entryField(fields[index + 1])}`}
                    onTyped={index === fields.length - 1 ? addRow : undefined}
                />
            ))}
        </FormScreen>
    );
}
