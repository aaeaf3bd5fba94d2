import * as calendar from "@/lib/calendar/edits";
import * as movingOn from "@/lib/calendar/movingOn";
import * as assessments from "@/lib/gradebook/assessmentEdits";
import * as edits from "@/lib/gradebook/edits";
import * as reportCard from "@/lib/gradebook/reportCard";
import * as subjects from "@/lib/gradebook/subjectEdits";
import {editing} from "./editing";
import {showWrite} from "./showWrite";
import {action, useApp} from "./state";

export const changeSettings = editing(edits.changeSettings);
export const finishFirstRun = editing(calendar.finishFirstRun);
export const saveYear = editing(calendar.saveYear);
export const saveGoal = editing(calendar.saveGoal);
export const saveSemester = editing(calendar.saveSemester);
export const startNextSemester = editing(movingOn.startNextSemester);
export const saveSubject = editing(subjects.saveSubject, (book) => showWrite(["sessions"], {book}));
export const copySubjects = editing(subjects.copySubjects);
export const saveAssessment = editing(assessments.saveAssessment);
export const undoSave = editing(assessments.undoSave);
export const saveReportCard = editing(reportCard.saveReportCard);

export const changeScale = action(async ({repository}, maxMark) => {
    useApp.setState({book: await repository.rescale(maxMark)});
});
