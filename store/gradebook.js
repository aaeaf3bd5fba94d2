import * as assessments from "@/lib/gradebook/assessmentEdits";
import {changedRecords} from "@/lib/gradebook/changes";
import * as edits from "@/lib/gradebook/edits";
import * as reportCard from "@/lib/gradebook/reportCard";
import * as subjects from "@/lib/gradebook/subjectEdits";
import * as schoolYear from "@/lib/schoolYear/edits";
import * as movingOn from "@/lib/schoolYear/movingOn";
import {ALL_TOPICS, showWrite} from "./showWrite";
import {editing, action, useApp} from "./state";

export const changeSettings = editing(edits.changeSettings);
export const finishFirstRun = editing(schoolYear.finishFirstRun);
export const saveYear = editing(schoolYear.saveYear);
export const saveGoal = editing(schoolYear.saveGoal);
export const saveSemester = editing(schoolYear.saveSemester);
export const startNextSemester = editing(movingOn.startNextSemester);
export const saveSubject = editing(subjects.saveSubject, (book) => showWrite(["sessions"], {book}));
export const copySubjects = editing(subjects.copySubjects);
export const saveAssessment = editing(assessments.saveAssessment);
export const undoSave = editing(assessments.undoSave);
export const saveReportCard = editing(reportCard.saveReportCard);

export const changeScale = action(async ({repository}, maxMark) => {
    useApp.setState({book: await repository.rescale(maxMark)});
});

/** What deleting a record can change. A year, a semester or a subject holds both sessions and notes. */
const TOPICS = {assessments: [], sessions: ["sessions"], notes: ["notes"]};

/** `kind` is a table's name, such as "years". */
export const countCascade = action(({repository}, kind, id) => repository.countCascade(kind, id));

export const deleteRecord = action(async ({repository, book}, kind, id) => {
    const next = edits.removeRecord(book, kind, id);
    const counts = await repository.deleteCascade(kind, id, changedRecords(book, next));
    await showWrite(TOPICS[kind] ?? ALL_TOPICS, {book: next});
    return counts;
});

export const eraseAll = action(async ({repository}) => showWrite(ALL_TOPICS, {book: await repository.eraseAll()}));
