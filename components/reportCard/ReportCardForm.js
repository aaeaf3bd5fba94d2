import {useCallback, useDeferredValue} from "react";
import {useFieldArray, useWatch} from "react-hook-form";
import FormField from "@/components/forms/FormField";
import FormScreen from "@/components/forms/FormScreen";
import FormText from "@/components/forms/FormText";
import {useSchemaForm} from "@/components/forms/useSchemaForm";
import Select from "@/components/inputs/Select";
import AppText from "@/components/ui/AppText";
import {today} from "@/lib/common/dates";
import {suggestYearName} from "@/lib/gradebook/defaults";
import * as reportCard from "@/lib/gradebook/reportCard";
import {BLANK_ROW, reportCardRows} from "@/lib/gradebook/reportCardRows";
import {reportCardSchema} from "@/lib/schemas/gradebook";
import LockedRow from "./LockedRow";
import ReportCardRow from "./ReportCardRow";

const FIRST_SCREENFUL = 6;

function startingValues(book, year, rows) {
    const destination = {year, semester: reportCard.suggestedSemester(book, year)};
    return {
        ...destination,
        yearName: reportCard.isNew(year) ? suggestYearName(book.years, year, today()) : "",
        rows: reportCardRows(book.years, destination, rows),
    };
}

const entryField = (row) => (row.prefilled ? "mark" : "name");

export default function ReportCardForm({book, yearId, onSave}) {
    const {years, settings} = book;
    const form = useSchemaForm(reportCardSchema(book), startingValues(book, yearId ?? reportCard.suggestedYear(book)));
    const {control, getValues, setValue} = form;
    const {fields, append, replace} = useFieldArray({control, name: "rows"});
    const [year, semester] = useWatch({control, name: ["year", "semester"]});
    const locked = reportCard.destinationSubjects(years, {year, semester}).own.filter(reportCard.isLocked);
    // The rows below the first screenful are drawn a moment after the screen opens.
    const drawsAll = useDeferredValue(true, false);

    function handleYear(picked) {
        const values = startingValues(book, picked, getValues("rows"));
        setValue("semester", values.semester);
        setValue("yearName", values.yearName);
        replace(values.rows);
    }

    function handleSemester(picked) {
        replace(reportCardRows(years, {year, semester: picked}, getValues("rows")));
    }

    // There is always one empty row, so the next key never runs out and no tap is needed to add one.
    const addRow = useCallback(() => append(BLANK_ROW, {shouldFocus: false}), [append]);

    return (
        <FormScreen form={form} question="Which report card do you want to add?" onSave={onSave}>
            <FormField
                as={Select}
                name="year"
                label="Year"
                options={reportCard.reportCardYears(years)}
                onPicked={handleYear}
            />
            {reportCard.isNew(year) ? (
                <FormText name="yearName" label="Name of the new year" next={`rows.0.${entryField(fields[0])}`} />
            ) : null}
            <FormField
                as={Select}
                name="semester"
                label="Semester"
                hint={reportCard.isNew(semester) && !reportCard.isNew(year) && "Semesters after it are renumbered."}
                options={reportCard.reportCardSemesters(years, year)}
                onPicked={handleSemester}
            />
            <AppText variant="detail">
                Type each subject’s final mark, out of {settings.maxMark}. Rows without a mark are skipped.
            </AppText>
            {locked.map((subject) => (
                <LockedRow key={subject.id} subject={subject} />
            ))}
            {(drawsAll ? fields : fields.slice(0, FIRST_SCREENFUL)).map((row, index) => (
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
